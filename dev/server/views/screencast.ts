import type { CDPSession } from 'playwright-core';

import type { ViewFrame } from '../../streamProtocol';
import { runInBackground } from './runInBackground';

export interface Screencast {
  /** Reports that the app has drawn the last frame. */
  acknowledgeFrame(): void;
}

/** Sends one frame at a time. While the app is drawing, only the newest frame is kept. */
export async function startScreencast(
  session: CDPSession,
  sendFrame: (frame: ViewFrame) => void,
): Promise<Screencast> {
  let pendingFrame: ViewFrame | null = null;
  let isAppDrawing = false;

  function sendPendingFrame(): void {
    isAppDrawing = pendingFrame !== null;
    if (pendingFrame) sendFrame(pendingFrame);
    pendingFrame = null;
  }

  session.on('Page.screencastFrame', ({ data, metadata, sessionId }) => {
    runInBackground(session.send('Page.screencastFrameAck', { sessionId }));
    const size = { width: metadata.deviceWidth, height: metadata.deviceHeight };
    pendingFrame = { jpegBase64: data, size };
    if (!isAppDrawing) sendPendingFrame();
  });
  await session.send('Page.startScreencast', { format: 'jpeg', quality: 90, sendLastFrame: true });

  return { acknowledgeFrame: sendPendingFrame };
}
