import { rm } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { chromium } from '@playwright/test';
import pLimit from 'p-limit';
import sharp from 'sharp';
import {
  CONTEXT_OPTIONS,
  LAUNCH_OPTIONS,
} from '../test/browser/support/chromium.js';
import { createDriver } from '../test/browser/support/driver.js';
import { buildPreview, startStack } from '../test/browser/support/stack.js';
import {
  BROWSER_LOCALES,
  TOUR_START_TIME,
  TOURS,
} from '../test/browser/tours/index.js';

const OUTPUT_DIRECTORY = 'build/screenshots';
const SETTLE_DELAY_MS = 350;
const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 430, height: 900 },
];

const README_SCREENS = [
  'en-light-430/alarms',
  'en-light-430/editor',
  'en-light-430/ringing',
  'tr-dark-430/mornings',
  'ar-light-430/account',
];

const variants = Object.keys(BROWSER_LOCALES).flatMap(language =>
  ['light', 'dark'].flatMap(colorScheme =>
    VIEWPORTS.map(viewport => ({
      name: `${language}-${colorScheme}-${viewport.width}`,
      language,
      contextOptions: {
        colorScheme,
        viewport,
        locale: BROWSER_LOCALES[language],
      },
    })),
  ),
);

async function captureTour(runTour, { name, language, contextOptions }) {
  const context = await browser.newContext({
    ...CONTEXT_OPTIONS,
    ...contextOptions,
    deviceScaleFactor: 2,
  });
  const page = await context.newPage();
  const app = createDriver(page, { ...stack, language });

  async function capture(stateName) {
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${name}/${stateName}.png`,
    });
  }

  await app.launch(TOUR_START_TIME);
  await runTour({ app, partner: stack.partner, capture });
  await context.close();
}

async function writeReadmeStrip() {
  const paths = README_SCREENS.map(name => `${OUTPUT_DIRECTORY}/${name}.png`);
  const join = { across: paths.length, shim: 40, background: '#DDE3EC' };
  const strip = await sharp(paths, { join }).png().toBuffer();
  await sharp(strip)
    .resize(1800)
    .webp({ quality: 90 })
    .toFile('docs/screens.webp');
}

await buildPreview('production');
const stack = await startStack('production');
const browser = await chromium.launch(LAUNCH_OPTIONS);
const limitConcurrency = pLimit(availableParallelism());
// An optional argument selects variants by name, such as "ar-dark".
const namePattern = new RegExp(process.argv[2] ?? '');
try {
  for (const variant of variants.filter(({ name }) => namePattern.test(name))) {
    const directory = `${OUTPUT_DIRECTORY}/${variant.name}`;
    await rm(directory, { recursive: true, force: true });
    await Promise.all(
      Object.values(TOURS).map(runTour =>
        limitConcurrency(captureTour, runTour, variant),
      ),
    );
    console.log(`Wrote ${directory}`);
  }
  if (!process.argv[2]) {
    await writeReadmeStrip();
  }
} finally {
  await browser.close();
  await stack.stop();
}
