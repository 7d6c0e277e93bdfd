// Draws the app icon, the adaptive icon and the splash images into assets/.
import path from 'node:path';

import { chromium } from 'playwright-core';

import { createLoopbackLaunchOptions } from '../dev/server/chromiumOptions';
import { PALETTES } from '../src/design/colors';
import { PROJECT_ROOT } from './bundles/bundling';

interface ImageVariant {
  fileName: string;
  ink: string;
  /** Transparent when absent. */
  background?: string;
  scale: number;
}

const IMAGE_SIZE = 1024;
const { light, dark } = PALETTES;

const VARIANTS: ImageVariant[] = [
  { fileName: 'icon.png', ink: light.ink, background: light.page, scale: 1.1 },
  { fileName: 'icon-dark.png', ink: dark.ink, background: dark.page, scale: 1.1 },
  // Android's masks are guaranteed to keep only a centred circle of 61% of the width.
  { fileName: 'adaptive-icon.png', ink: light.ink, scale: 0.64 },
  { fileName: 'splash.png', ink: light.ink, scale: 1 },
  { fileName: 'splash-dark.png', ink: dark.ink, scale: 1 },
];

/** One opening quotation mark, with the centre of its ball at the origin. */
const QUOTATION_MARK_PATH =
  'M 66 -258 C -46 -208 -112 -122 -112 -24 C -112 50 -68 98 -2 98 ' +
  'C 54 98 96 57 96 2 C 96 -52 56 -90 4 -90 C -6 -90 -16 -89 -26 -86 ' +
  'C -12 -144 26 -190 88 -222 Z';

/** Quotation marks above a line of text that ends in a full stop, as "ibid." does. */
function drawSvg({ ink, background = 'none', scale }: ImageVariant): string {
  const half = IMAGE_SIZE / 2;
  return `<svg viewBox="${-half} ${-half} ${IMAGE_SIZE} ${IMAGE_SIZE}"
    style="position: fixed; inset: 0; background: ${background}">
    <g fill="${ink}" transform="scale(${scale})">
      <path d="${QUOTATION_MARK_PATH}" transform="translate(-128 -6)" />
      <path d="${QUOTATION_MARK_PATH}" transform="translate(144 -6)" />
      <rect x="-240" y="196" width="372" height="36" rx="18" />
      <circle cx="204" cy="214" r="36" />
    </g>
  </svg>`;
}

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(createLoopbackLaunchOptions());
  try {
    const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
    for (const variant of VARIANTS) {
      await page.setContent(drawSvg(variant));
      await page.screenshot({
        path: path.join(PROJECT_ROOT, 'assets', variant.fileName),
        omitBackground: !variant.background,
      });
    }
  } finally {
    await browser.close();
  }
}

void drawIcons();
