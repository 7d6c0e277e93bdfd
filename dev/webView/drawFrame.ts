import { toByteArray } from 'base64-js';

import type { ViewFrame } from '../streamProtocol';

/** Draws `frame` at its own size, so that it is never stretched while a resize is pending. */
export async function drawFrame(canvas: HTMLCanvasElement, frame: ViewFrame): Promise<void> {
  const bytes = toByteArray(frame.jpegBase64) as Uint8Array<ArrayBuffer>;
  const bitmap = await createImageBitmap(new Blob([bytes], { type: 'image/jpeg' }));
  canvas.width = bitmap.width;
  canvas.height = bitmap.height;
  canvas.style.width = `${frame.size.width}px`;
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
  bitmap.close();
}
