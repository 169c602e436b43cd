import { createContext, useContext } from 'react';
import { darkColors, lightColors, type Colors } from './colors';

export interface Theme {
  colors: Colors;
  dark: boolean;
}

export const lightTheme: Theme = { colors: lightColors, dark: false };
export const darkTheme: Theme = { colors: darkColors, dark: true };

export const ThemeContext = createContext(lightTheme);

export const useTheme = (): Theme => useContext(ThemeContext);
