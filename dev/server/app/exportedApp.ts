import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import sirv from 'sirv';

import type { AppHandler } from '../devServer';
import { spawnExpo } from './expoCli';

/** Writes the minified dev entry to `outputDirectory`. */
export async function exportApp(outputDirectory: string): Promise<void> {
  const expo = spawnExpo(['export', '--platform', 'web', '--output-dir', outputDirectory]);
  const [[exitCode], ...output] = await Promise.all([
    once(expo, 'exit'),
    text(expo.stdout),
    text(expo.stderr),
  ]);
  if (exitCode !== 0) {
    throw new Error(`expo export exited with code ${exitCode}:\n${output.join('\n')}`);
  }
}

export function createExportHandler(exportDirectory: string): AppHandler {
  return {
    handleRequest: sirv(exportDirectory, { single: true, etag: true }),
    handleUpgrade: (_request, socket) => socket.destroy(),
  };
}
