// Remakes the pictures in docs/images by using the app on the sample sites.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { chromium, type Browser, type BrowserContextOptions } from 'playwright-core';

import { SAMPLE_PAGES } from '../dev/samples/catalog';
import { createLoopbackLaunchOptions } from '../dev/server/chromiumOptions';
import type { WebEngine } from '../dev/server/webEngine';
import { createAppDriver, type AppDriver } from '../test/flows/support/appDriver';
import { prepareExport } from '../test/flows/support/appExport';
import { startDevice, startSamplesEngine } from '../test/flows/support/device';
import { ARTICLE_QUOTES } from '../test/flows/support/sampleQuotes';
import { PROJECT_ROOT } from './bundles/bundling';

const IMAGE_DIRECTORY = path.join(PROJECT_ROOT, 'docs/images');
const SCALE_FACTOR = 2;
const OPEN_QUESTION =
  'Whether the result holds for ports without a ferry route remains an open question.';

interface Picture {
  fileName: string;
  display: BrowserContextOptions;
  takeScreens(app: AppDriver): Promise<Buffer[]>;
}

async function captureSampleQuotes(app: AppDriver): Promise<void> {
  await app.createWorkspace('Port emissions');
  await app.openAddress(SAMPLE_PAGES.article.url);
  await app.captureQuote(OPEN_QUESTION, {
    type: 'Question',
    annotation: 'Find a port with no ferries.',
  });
  await app.captureQuote(ARTICLE_QUOTES[0], {
    type: 'Source Fact',
    annotation: 'The baseline is 2019.',
  });
  await app
    .getText(/^Captured as/)
    .last()
    .waitFor({ state: 'hidden' });
}

async function takePhoneScreens(app: AppDriver): Promise<Buffer[]> {
  await app.view.selectText(ARTICLE_QUOTES[2]);
  await app.getButton('Capture Quote').click({ trial: true });
  const screens = [await app.takeScreenshot()];
  await app.getButton('Capture Quote').click();
  await app.page
    .getByRole('textbox', { name: 'Annotation' })
    .fill('The price worked because there was an alternative.');
  screens.push(await app.takeScreenshot());
  await app.getButton('Save').click();
  await app.getText('Captured as Insight').waitFor();
  await app.getText('Captured as Insight').waitFor({ state: 'hidden' });
  for (const buttonName of [/^Captures/, 'Digest']) {
    await app.getButton(buttonName).click();
    screens.push(await app.takeScreenshot());
    await app.getButton('Go back').click();
  }
  return screens;
}

const PICTURES: Picture[] = [
  {
    fileName: 'phone.png',
    display: { viewport: { width: 390, height: 800 } },
    takeScreens: takePhoneScreens,
  },
  {
    fileName: 'tablet.png',
    display: { viewport: { width: 1180, height: 760 }, colorScheme: 'dark' },
    takeScreens: async (app) => [await app.takeScreenshot()],
  },
];

/** Sets `screens` side by side, each in a rounded outline. */
async function saveRow(browser: Browser, screens: Buffer[], fileName: string): Promise<void> {
  const page = await browser.newPage();
  const images = screens.map(
    (screen) => `<img src="data:image/png;base64,${screen.toString('base64')}">`,
  );
  await page.setContent(`<style>
    main { display: flex; gap: 40px; width: max-content }
    img { border: 2px solid #999; border-radius: 48px }
  </style><main>${images.join('')}</main>`);
  await page
    .locator('main')
    .screenshot({ path: path.join(IMAGE_DIRECTORY, fileName), omitBackground: true });
}

async function makePicture(browser: Browser, engine: WebEngine, picture: Picture): Promise<void> {
  const device = await startDevice(engine);
  try {
    const page = await browser.newPage({ ...picture.display, deviceScaleFactor: SCALE_FACTOR });
    const app = createAppDriver(page, device);
    await app.launch();
    await captureSampleQuotes(app);
    await saveRow(browser, await picture.takeScreens(app), picture.fileName);
  } finally {
    await device.close();
  }
}

async function makePictures(): Promise<void> {
  await prepareExport();
  await mkdir(IMAGE_DIRECTORY, { recursive: true });
  const engine = await startSamplesEngine(SCALE_FACTOR);
  const browser = await chromium.launch(createLoopbackLaunchOptions());
  try {
    for (const picture of PICTURES) await makePicture(browser, engine, picture);
  } finally {
    await browser.close();
    await engine.close();
  }
}

void makePictures();
