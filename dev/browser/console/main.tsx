import { createRoot } from 'react-dom/client';
import {
  darkColors,
  lightColors,
  type ColorName,
} from '../../../src/theme/colors';
import Console from './Console';

for (const name of Object.keys(lightColors) as ColorName[]) {
  document.documentElement.style.setProperty(
    `--${name}`,
    `light-dark(${lightColors[name]}, ${darkColors[name]})`,
  );
}

createRoot(document.getElementById('console')!).render(<Console />);
