import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './support';
import { emulateFontScale, findLayoutDefects } from './support/layout';
import { runTour, TOUR_NAMES } from './support/tours';

/** These require a web page's document outline, which has no equivalent in a native app. */
const WEB_ONLY_RULES = ['landmark-one-main', 'page-has-heading-one', 'region'];

for (const colorScheme of ['light', 'dark']) {
  test.describe(`axe finds no violation in ${colorScheme} mode`, () => {
    test.use({ colorScheme, reducedMotion: 'reduce' });

    for (const tourName of TOUR_NAMES) {
      test(tourName, ({ app, page }) =>
        runTour(app, tourName, async (screenName) => {
          const { violations, passes } = await new AxeBuilder({ page })
            .disableRules(WEB_ONLY_RULES)
            .setLegacyMode()
            .analyze();
          const descriptions = violations.flatMap(({ id, nodes }) =>
            nodes.map((node) => `${id}: ${node.html.slice(0, 300)}`),
          );
          expect(passes).not.toEqual([]);
          expect.soft(descriptions, screenName).toEqual([]);
        }),
      );
    }
  });
}

for (const [locale, fontScale] of [
  ['en-US', 1],
  ['en-GB', 2],
  ['de-DE', 2],
  ['es-ES', 2],
  ['ja-JP', 2],
]) {
  test.describe(`the layout fits 320 pt in ${locale} at font scale ${fontScale}`, () => {
    test.use({ locale, viewport: { width: 320, height: 568 }, reducedMotion: 'reduce' });

    for (const tourName of TOUR_NAMES) {
      test(tourName, async ({ app, page }) => {
        await page.addInitScript(emulateFontScale, fontScale);
        await runTour(app, tourName, (screenName) =>
          expect
            .configure({ soft: true })
            .poll(() => page.evaluate(findLayoutDefects), { message: screenName, timeout: 300 })
            .toEqual([]),
        );
      });
    }
  });
}
