import type { LaunchOptions } from 'playwright-core';

import { findChromium } from './findChromium';

/** Launch options for a headless Chromium that can reach loopback and no other host. */
export function createLoopbackLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1'],
  };
}
