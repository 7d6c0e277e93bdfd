import type { Frame, Locator } from 'playwright-core';

import type { ViewHost } from '../../../dev/server/views/viewHost';
import { locateTextEdge, type TextQuery } from './locateText';
import { waitUntil } from './waitUntil';

export type ViewDriver = ReturnType<typeof createViewDriver>;

async function getFrameOffset(frame: Frame) {
  if (!frame.parentFrame()) return { x: 0, y: 0 };
  const element = await frame.frameElement();
  const { x, y } = (await element.boundingBox())!;
  const borderWidth = await element.evaluate((iframe: Element) => iframe.clientLeft);
  return { x: x + borderWidth, y: y + borderWidth };
}

/** Calls `sendInput` and waits until the stream has delivered an `eventType` event to `frame`. */
async function deliverMouseEvent(frame: Frame, eventType: string, sendInput: () => Promise<void>) {
  const delivery = await frame.evaluateHandle((type) => {
    const state = { isReceived: false };
    addEventListener(type, () => (state.isReceived = true), { capture: true, once: true });
    return state;
  }, eventType);
  await sendInput();
  await waitUntil(`the streamed page receives ${eventType}`, () =>
    delivery.evaluate((state) => state.isReceived),
  );
}

/** Drives the web view at `locator`. All input goes through the app's window, as a user's does. */
export function createViewDriver(locator: Locator, viewHost: ViewHost) {
  const { mouse, keyboard } = locator.page();

  /** Returns the streamed page, for assertions, once it has the view's size. */
  function getPage() {
    return waitUntil('the streamed page is open', async () => {
      const { viewId, width, height } = await locator.evaluate((element) => ({
        viewId: element.dataset.viewId!,
        width: element.clientWidth,
        height: element.clientHeight,
      }));
      const page = await viewHost.findPage(viewId);
      const size = page?.viewportSize();
      return size?.width === width && size.height === height && page;
    });
  }

  /** Waits for the text in any frame. `position` is in the view, and `point` is in the window. */
  function locateText(query: TextQuery) {
    return waitUntil(`the streamed page shows ${JSON.stringify(query.text)}`, async () => {
      for (const frame of (await getPage()).frames()) {
        const edge = await frame.evaluate(locateTextEdge, query);
        if (!edge) continue;
        const offset = await getFrameOffset(frame);
        const bounds = (await locator.boundingBox())!;
        const position = { x: Math.round(edge.x + offset.x), y: Math.round(edge.y + offset.y) };
        const point = { x: bounds.x + position.x, y: bounds.y + position.y };
        return { frame, position, point, isInsideLink: edge.isInsideLink };
      }
      return null;
    });
  }

  /** Selects `text` by dragging the mouse across it. */
  async function selectText(text: string, matchIndex = 0) {
    const start = await locateText({ text, matchIndex, edge: 'start' });
    const { frame, position, isInsideLink } = start;
    // A drag that starts on selected text, or on a link without Alt, selects nothing.
    await frame.evaluate(() => getSelection()!.removeAllRanges());
    await locator.hover({ position });
    if (isInsideLink) await keyboard.down('Alt');
    await deliverMouseEvent(frame, 'mousedown', () => mouse.down());
    // Chromium anchors the selection on the first move, which must precede any scrolling.
    await deliverMouseEvent(frame, 'mousemove', () => mouse.move(start.point.x, start.point.y + 2));
    const end = await locateText({ text, matchIndex, edge: 'end' });
    await mouse.move(end.point.x, end.point.y, { steps: 3 });
    await deliverMouseEvent(frame, 'mouseup', () => mouse.up());
    if (isInsideLink) await keyboard.up('Alt');
  }

  /** Clicks the first character of `text`, such as a link, a label or a highlight. */
  async function clickText(text: string, matchIndex = 0) {
    const { position } = await locateText({ text, matchIndex, edge: 'start' });
    await locator.click({ position: { x: position.x + 1, y: position.y } });
  }

  /** Resolves once the main frame has finished loading a document that shows `text`. */
  async function waitForText(text: string) {
    await waitUntil(`the streamed page has loaded ${JSON.stringify(text)}`, async () =>
      (await getPage()).evaluate(
        (expectedText) =>
          document.readyState === 'complete' &&
          document.body.innerText.replace(/\s/g, '').includes(expectedText),
        text.replace(/\s/g, ''),
      ),
    );
  }

  return { locator, getPage, locateText, selectText, clickText, waitForText };
}
