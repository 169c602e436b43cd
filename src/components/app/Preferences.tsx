import { useMemo, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme, View } from 'react-native';
import { useAppSelector } from '../../hooks/useRuntime';
import { createI18n } from '../../i18n';
import { layout } from '../../theme/metrics';
import { darkTheme, lightTheme, ThemeContext } from '../../theme/ThemeContext';

/** Applies the phone's language and theme to everything inside it. */
const Preferences = ({ children }: PropsWithChildren) => {
  const { language, theme: choice } = useAppSelector(
    state => state.preferences,
  );
  const system = useColorScheme();
  const theme =
    (choice === 'system' ? system : choice) === 'dark' ? darkTheme : lightTheme;
  const i18n = useMemo(() => createI18n(language), [language]);
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeContext value={theme}>
        <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
        <View
          style={[layout.fill, { backgroundColor: theme.colors.background }]}
        >
          {children}
        </View>
      </ThemeContext>
    </I18nextProvider>
  );
};

export default Preferences;
