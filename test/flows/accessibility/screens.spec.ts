import { AxeBuilder } from '@axe-core/playwright';

import { expect, TABLET_VIEWPORT, test } from '../support';
import { TOURS } from './tours';

const DISPLAYS = {
  'a small phone in light mode': { viewport: { width: 320, height: 640 }, colorScheme: 'light' },
  'a tablet in dark mode': { viewport: TABLET_VIEWPORT, colorScheme: 'dark' },
} as const;

const CONTROL_SELECTOR =
  'button, input, textarea, [role=link], [role=radio], [role=tab], [role=checkbox], [role=switch]';

async function listAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** A link inside a sentence is exempt, as in WCAG's target size rule. */
function listSmallTargets(page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll((controls) =>
    controls
      .filter((control) => control.checkVisibility({ opacityProperty: true }))
      .filter((control) => getComputedStyle(control).display !== 'inline')
      .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44)
      .map((control) => control.ariaLabel ?? control.textContent),
  );
}

for (const [displayName, display] of Object.entries(DISPLAYS)) {
  test.describe(`on ${displayName}`, () => {
    test.use({ ...display, contextOptions: { reducedMotion: 'reduce' } });

    for (const [tourName, visitScreens] of Object.entries(TOURS)) {
      test(`${tourName} pass axe and have 44-point targets`, async ({ app, page }) => {
        test.slow();
        await visitScreens(app, async (screenName) => {
          expect.soft(await listAxeViolations(page), screenName).toEqual([]);
          expect.soft(await listSmallTargets(page), screenName).toEqual([]);
        });
      });
    }
  });
}

test('a dialog holds keyboard focus', async ({ app, page }) => {
  await app.getButton('Settings').click();
  await app.getButton('Delete all data').click();
  await page.getByRole('dialog').waitFor();

  for (let pressCount = 0; pressCount < 5; pressCount++) {
    await page.keyboard.press('Tab');
    await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  }
});
