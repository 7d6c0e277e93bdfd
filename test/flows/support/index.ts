import { expect, test as baseTest } from '@playwright/test';

import type { WebEngine } from '../../../dev/server/webEngine';
import { startSite, type Site } from '../../page/support/site';
import { createAppDriver, type AppDriver } from './appDriver';
import { startDevice, startSamplesEngine, type Device } from './device';

export { SAMPLE_PAGES } from '../../../dev/samples/catalog';
export { ARTICLE_QUOTES } from './sampleQuotes';
export { expect, type AppDriver };

export const TABLET_VIEWPORT = { width: 1180, height: 820 };

interface TestFixtures {
  device: Device;
  /** A freshly installed app, already launched. An uncaught error in it fails the test. */
  app: AppDriver;
  site: Site;
}

export const test = baseTest.extend<TestFixtures, { engine: WebEngine }>({
  engine: [
    async ({}, provide) => {
      const engine = await startSamplesEngine();
      await provide(engine);
      await engine.close();
    },
    { scope: 'worker' },
  ],

  device: async ({ engine }, provide) => {
    const device = await startDevice(engine);
    await provide(device);
    await device.close();
  },

  app: async ({ page, device }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    const app = createAppDriver(page, device);
    await app.launch();
    await provide(app);
    expect(uncaughtErrors).toEqual([]);
  },

  site: async ({}, provide) => {
    const site = await startSite();
    await provide(site);
    site.close();
  },
});
