import { appOnPhone } from './support/appOnPhone';
import { test } from './support/fixtures';
import { tours } from './tour';

const SIZES = [
  { width: 320, height: 640 },
  { width: 430, height: 900 },
];

for (const language of ['id', 'en'] as const) {
  for (const [subject, tour] of Object.entries(tours)) {
    test(`${subject} in ${language}`, async ({ app: { page } }) => {
      test.slow();
      const app = appOnPhone(page, language);
      await page.emulateMedia({ reducedMotion: 'reduce' });
      await tour(app, async (name, landmark) => {
        await app.shows(landmark);
        for (const size of SIZES) {
          await page.setViewportSize(size);
          for (const colorScheme of ['light', 'dark'] as const) {
            await page.emulateMedia({ colorScheme });
            await app.settled();
            await page.screenshot({
              path: `build/screenshots/${language}-${colorScheme}-${size.width}/${name}.png`,
            });
          }
        }
      });
    });
  }
}
