import { chromium, devices, type BrowserContext } from 'playwright-core';

import { startSampleServer, type SampleServer } from '../samples/sampleServer';
import { DISABLE_FEATURES_ARGUMENT, LOOPBACK_ONLY_RULES } from './chromiumOptions';
import { findChromium } from './findChromium';
import { blockPopups } from './views/blockPopups';

export interface WebEngineOptions {
  /** Refuses every host except loopback and the sample sites. */
  isSamplesOnly: boolean;
  /** Device pixels per CSS pixel in streamed frames. */
  scaleFactor: number;
}

/** The headless Chromium that runs web views, together with the sample sites that it can load. */
export interface WebEngine {
  /** Returns an empty cookie jar and site storage, as on a new device. */
  createProfile(): Promise<BrowserContext>;
  close(): Promise<void>;
}

function listChromiumArguments(options: WebEngineOptions, samples: SampleServer): string[] {
  const resolverRules = [...samples.resolverRules];
  if (options.isSamplesOnly) resolverRules.push(LOOPBACK_ONLY_RULES);
  // A proxy and WebRTC would each bypass the resolver rules.
  const isolationArguments = [
    '--no-proxy-server',
    '--webrtc-ip-handling-policy=disable_non_proxied_udp',
  ];
  return [
    `--host-resolver-rules=${resolverRules.join(', ')}`,
    `--ignore-certificate-errors-spki-list=${samples.publicKeyHash}`,
    // The sample sites stand in for public sites, so local network checks must not apply to them.
    `--ip-address-space-overrides=${samples.endpoints.map((endpoint) => `${endpoint}=public`).join()}`,
    `--force-device-scale-factor=${options.scaleFactor}`,
    // As in a phone's web view, a page's frames share one process and a failed load stays failed.
    '--disable-site-isolation-trials',
    '--disable-auto-reload',
    '--disable-smooth-scrolling',
    DISABLE_FEATURES_ARGUMENT,
    ...(options.isSamplesOnly ? isolationArguments : []),
  ];
}

export async function startWebEngine(options: WebEngineOptions): Promise<WebEngine> {
  const executablePath = findChromium();
  const samples = await startSampleServer({ replacesPublicSites: options.isSamplesOnly });
  const browser = await chromium.launch({
    executablePath,
    headless: true,
    args: listChromiumArguments(options, samples),
    // Only the open web needs the sandbox, and Chromium cannot start it as root.
    chromiumSandbox: !options.isSamplesOnly && process.getuid?.() !== 0,
    handleSIGINT: false,
    handleSIGTERM: false,
    handleSIGHUP: false,
  });
  await blockPopups(browser);

  return {
    // Inside a Playwright test, an option that is omitted here takes the app window's value.
    createProfile: () =>
      browser.newContext({
        userAgent: devices['Pixel 7'].userAgent,
        deviceScaleFactor: options.scaleFactor,
        acceptDownloads: false,
        isMobile: false,
        hasTouch: false,
      }),
    async close() {
      samples.close();
      await browser.close();
    },
  };
}
