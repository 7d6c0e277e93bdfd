// Fixtures that run one test in Chromium (project page-chromium) and WebKit (project page-webkit).
import { test as baseTest, type Browser } from '@playwright/test';

import { VIEWPORT, type BrowserDriver } from './browserDriver';
import { createChromiumDriver } from './chromiumDriver';
import { startSite, type Site } from './site';
import { createWebKitDriver } from './webKitDriver';
import { startWebKitSession } from './webKitSession';
import { TestWebView } from './webView';

export { expect } from '@playwright/test';
export { VIEWPORT, type Point } from './browserDriver';
export type { Site } from './site';
export { BRIDGE_RECORDER_SCRIPT, PAGE_SCRIPT_ENTRY, type TestWebView } from './webView';

type Engine = { name: 'chromium'; browser: Browser } | { name: 'webkit'; driver: BrowserDriver };

export const test = baseTest.extend<{ site: Site; webView: TestWebView }, { engine: Engine }>({
  engine: [
    async ({ playwright, launchOptions }, provide, { project }) => {
      if (project.name === 'page-webkit') {
        const session = await startWebKitSession();
        await provide({ name: 'webkit', driver: createWebKitDriver(session) });
        session.close();
      } else {
        const browser = await playwright.chromium.launch(launchOptions);
        await provide({ name: 'chromium', browser });
        await browser.close();
      }
    },
    { scope: 'worker' },
  ],

  site: async ({}, provide) => {
    const site = await startSite();
    await provide(site);
    site.close();
  },

  webView: async ({ engine, site }, provide) => {
    if (engine.name === 'webkit') {
      await provide(new TestWebView(engine.driver, site));
      await engine.driver.navigate('about:blank');
    } else {
      const page = await engine.browser.newPage({ viewport: VIEWPORT });
      await provide(new TestWebView(createChromiumDriver(page), site));
      await page.close();
    }
  },
});
