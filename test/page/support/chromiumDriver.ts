import type { Page } from '@playwright/test';

import type { BrowserDriver } from './browserDriver';

export function createChromiumDriver(page: Page): BrowserDriver {
  return {
    async navigate(url) {
      await page.goto(url, { waitUntil: 'commit' });
    },

    evaluate: (expression) => page.evaluate(expression),

    async pressMouse([firstPoint, ...otherPoints]) {
      await page.mouse.move(firstPoint.x, firstPoint.y);
      await page.mouse.down();
      for (const { x, y } of otherPoints) await page.mouse.move(x, y);
      await page.mouse.up();
    },
  };
}
