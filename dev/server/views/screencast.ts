import type { ViewFrame } from '../../streamProtocol';
import { runInBackground } from './runInBackground';
import type { ViewContext } from './viewContext';

const IMAGE_OPTIONS = { format: 'jpeg', quality: 90 } as const;
const IDLE_DELAY_MS = 150;

export interface Screencast {
  /** Reports that the app has drawn the last frame. */
  acknowledgeFrame(): void;
  /** Call after a resize, whose only frame Chromium can drop. */
  scheduleScreenshot(): void;
}

/** Sends one frame at a time. While the app is drawing, only the newest frame is kept. */
export async function startScreencast(
  { page, session }: ViewContext,
  sendFrame: (frame: ViewFrame) => void,
): Promise<Screencast> {
  let pendingFrame: ViewFrame | null = null;
  let isAppDrawing = false;
  let lastStreamedImage = '';
  let idleTimer: NodeJS.Timeout | undefined;

  function sendPendingFrame(): void {
    isAppDrawing = pendingFrame !== null;
    if (pendingFrame) sendFrame(pendingFrame);
    pendingFrame = null;
  }

  function queueFrame(frame: ViewFrame): void {
    pendingFrame = frame;
    if (!isAppDrawing) sendPendingFrame();
  }

  /** Under load Chromium can drop the last frame of a burst, so a screenshot follows each burst. */
  async function queueScreenshot(): Promise<void> {
    const precedingImage = lastStreamedImage;
    const size = page.viewportSize();
    const { data } = await session.send('Page.captureScreenshot', IMAGE_OPTIONS);
    if (size && lastStreamedImage === precedingImage) queueFrame({ jpegBase64: data, size });
  }

  function scheduleScreenshot(): void {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(() => runInBackground(queueScreenshot()), IDLE_DELAY_MS);
  }

  session.on('Page.screencastFrame', ({ data, metadata, sessionId }) => {
    runInBackground(session.send('Page.screencastFrameAck', { sessionId }));
    const size = { width: metadata.deviceWidth, height: metadata.deviceHeight };
    queueFrame({ jpegBase64: data, size });
    // A screenshot makes Chromium repeat the current frame, which must not cause another one.
    if (data === lastStreamedImage) return;
    lastStreamedImage = data;
    scheduleScreenshot();
  });
  await session.send('Page.startScreencast', IMAGE_OPTIONS);

  return { acknowledgeFrame: sendPendingFrame, scheduleScreenshot };
}
