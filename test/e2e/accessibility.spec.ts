import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/fixtures';
import { tours } from './tour';

/** Runs in the page. */
const findLayoutFaults = () => {
  const shown = selector =>
    [...document.querySelectorAll(selector)].filter(
      node => node.checkVisibility() && !node.closest('[aria-hidden="true"]'),
    );
  const nameOf = node => node.ariaLabel ?? node.textContent;
  const controls = shown(
    'input, textarea, [role=button], [role=radio], [role=switch], [role=checkbox], [role=tab]',
  );
  return [
    ...controls
      .filter(node => Math.min(node.offsetWidth, node.offsetHeight) < 44)
      .map(node => `under 44 px: ${nameOf(node)}`),
    ...shown('[dir=auto]')
      .filter(node => node.getBoundingClientRect().right > innerWidth)
      .map(node => `past the edge: ${nameOf(node)}`),
  ];
};

test.use({ viewport: { width: 320, height: 640 } });

for (const [subject, tour] of Object.entries(tours)) {
  test(`every ${subject} screen is accessible`, async ({
    app: { page, ...english },
  }) => {
    test.slow();
    const app = english.in('id');
    let stops = 0;
    await tour(app, async (name, landmark) => {
      stops += 1;
      await page.emulateMedia({
        reducedMotion: 'reduce',
        colorScheme: stops % 2 ? 'light' : 'dark',
      });
      await app.shows(landmark);
      await app.settled();
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        .analyze();
      const serious = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
      expect
        .soft([...serious, ...(await page.evaluate(findLayoutFaults))], name)
        .toEqual([]);
    });
  });
}
