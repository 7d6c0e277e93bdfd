import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import type { Page } from 'playwright-core';

import type { Device } from './device';
import { createViewDriver } from './viewDriver';
import { waitUntil } from './waitUntil';

/** Longer than a streamed frame takes to arrive. */
const SCREENSHOT_INTERVAL_MS = 250;

export type AppDriver = ReturnType<typeof createAppDriver>;

export interface CaptureOptions {
  type?: 'Insight' | 'Source Fact' | 'Question' | 'Action';
  annotation?: string;
}

/** Drives the app in `page` by role and label. It does not depend on the test runner. */
export function createAppDriver(page: Page, device: Device) {
  /** The topmost visible web view: a page, a PDF or a saved copy. */
  const view = createViewDriver(page.getByRole('application').last(), device.viewHost);
  const addressField = page.getByLabel('Search or enter address').filter({ visible: true });

  function getView(name: string) {
    return createViewDriver(page.getByRole('application', { name, exact: true }), device.viewHost);
  }

  function getButton(name: string | RegExp) {
    return page.getByRole('button', { name, exact: true });
  }

  /** Ignores the routes beneath the current one, which stay mounted. */
  function getText(text: string | RegExp) {
    return page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async function launch() {
    await page.goto(device.url);
  }

  async function restart() {
    await page.reload();
  }

  /** Starts on Workspaces and ends in the new workspace's Browser. */
  async function createWorkspace(name: string) {
    await getButton(/^Create/).click();
    await page.getByRole('dialog').getByRole('textbox').fill(name);
    await getButton('Save').click();
    await addressField.waitFor();
  }

  /** Submits `input` in the address field without waiting for the result. */
  async function submitAddress(input: string) {
    await addressField.click();
    await addressField.fill(input);
    await addressField.press('Enter');
  }

  /** Submits `input` and waits until a document, which can be the PDF viewer, has loaded. */
  async function openAddress(input: string) {
    await Promise.all([device.profile.waitForEvent('pageload'), submitAddress(input)]);
    await getButton('Reload').waitFor();
  }

  /** Selects `text` in the topmost view and saves it through the capture sheet. */
  async function captureQuote(text: string, { type, annotation }: CaptureOptions = {}) {
    await view.selectText(text);
    await getButton('Capture Quote').click();
    const sheet = page.getByRole('dialog');
    if (type) await sheet.getByRole('radio', { name: type }).click();
    if (annotation) await sheet.getByRole('textbox', { name: 'Annotation' }).fill(annotation);
    await sheet.getByRole('button', { name: 'Save' }).click();
    await sheet.waitFor({ state: 'hidden' });
  }

  /** Returns the file that `startSharing` hands to the share sheet. */
  async function receiveSharedFile(startSharing: () => Promise<unknown>) {
    const [download] = await Promise.all([page.waitForEvent('download'), startSharing()]);
    const bytes = await buffer(await download.createReadStream());
    return { name: download.suggestedFilename(), bytes };
  }

  /** Answers the file picker that `openPicker` opens. */
  async function pickFile(openPicker: () => Promise<unknown>, name: string, bytes: Uint8Array) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
    await chooser.setFiles({ name, mimeType: '', buffer: Buffer.from(bytes) });
  }

  async function readClipboard() {
    await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
    return page.evaluate(() => navigator.clipboard.readText());
  }

  /** Switches airplane mode, for the app and its web views. */
  function setOffline(isOffline: boolean) {
    return page.context().setOffline(isOffline);
  }

  /** Returns a screenshot once animations and streamed frames have settled. */
  async function takeScreenshot() {
    let previousImage = await page.screenshot();
    await waitUntil('the window stops changing', async () => {
      await sleep(SCREENSHOT_INTERVAL_MS);
      const image = await page.screenshot();
      const isUnchanged = image.equals(previousImage);
      previousImage = image;
      return isUnchanged;
    });
    return previousImage;
  }

  return {
    page,
    view,
    addressField,
    getView,
    getButton,
    getText,
    launch,
    restart,
    createWorkspace,
    submitAddress,
    openAddress,
    captureQuote,
    receiveSharedFile,
    pickFile,
    readClipboard,
    setOffline,
    takeScreenshot,
  };
}
