import { AxeBuilder } from '@axe-core/playwright';
import { TEXT_VARIANTS } from '../../src/theme/textVariants.js';
import { expect, test } from './support/fixtures.js';
import { listClippedTexts, scaleText } from './support/textScale.js';
import { BROWSER_LOCALES, TOUR_START_TIME, TOURS } from './tours/index.js';

const maxScales = Object.fromEntries(
  Object.values(TEXT_VARIANTS).map(({ size, maxScale }) => [size, maxScale]),
);

const VARIANTS = [
  { language: 'en', colorScheme: 'light', width: 375, scale: 1 },
  { language: 'ar', colorScheme: 'dark', width: 320, scale: 1 },
  { language: 'tr', colorScheme: 'light', width: 375, scale: 2 },
];

async function listViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

for (const { language, colorScheme, width, scale } of VARIANTS) {
  test.describe(`${language}, ${colorScheme}, ${width} px, text × ${scale}`, () => {
    test.use({
      language,
      colorScheme,
      locale: BROWSER_LOCALES[language],
      viewport: { width, height: 740 },
      contextOptions: { reducedMotion: 'reduce' },
    });

    for (const [tourName, runTour] of Object.entries(TOURS)) {
      test(`${tourName} has no serious violation and no clipped text`, async ({
        app,
        partner,
        page,
      }) => {
        async function capture(stateName) {
          expect.soft(await listViolations(page), stateName).toEqual([]);
          expect
            .soft(await page.evaluate(listClippedTexts), stateName)
            .toEqual([]);
        }
        test.slow();
        await page.addInitScript(scaleText, { scale, maxScales });
        await app.launch(TOUR_START_TIME);
        await runTour({ app, partner, capture });
      });
    }
  });
}
