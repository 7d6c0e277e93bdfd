import type { LaunchOptions } from 'playwright-core';

import { findChromium } from './findChromium';

/** Chromium host resolver rules that refuse every host but loopback, IP addresses included. */
export const LOOPBACK_ONLY_RULES =
  'MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1, EXCLUDE ::1';

const DISABLED_FEATURES = [
  // Browser UI that nobody sees in headless mode, and that costs a second of CPU per context.
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
  // Chromium reads only the last --disable-features, so Playwright's own list is repeated here.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'ThirdPartyStoragePartitioning',
];

export const DISABLE_FEATURES_ARGUMENT = `--disable-features=${DISABLED_FEATURES.join()}`;

/** Launch options for a headless Chromium that can reach loopback and no other host. */
export function createLoopbackLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      `--host-resolver-rules=${LOOPBACK_ONLY_RULES}`,
      '--no-proxy-server',
      DISABLE_FEATURES_ARGUMENT,
    ],
  };
}
