import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { createProxyServer } from 'httpxy';

import type { AppHandler } from '../devServer';
import { findFreePort } from '../loopbackServer';
import { spawnExpo, type ExpoProcess } from './expoCli';

export interface MetroApp extends AppHandler {
  /** Resolves when Metro accepts requests. */
  ready: Promise<void>;
  /** Resolves when Metro's process has ended. */
  exited: Promise<unknown>;
  close(): Promise<void>;
}

/** Resolves once Metro has printed its `url`, and prints only the output that follows. */
function waitUntilListening(expo: ExpoProcess, url: string): Promise<void> {
  let isListening = false;
  return new Promise((resolve) => {
    createInterface(expo.stdout).on('line', (line) => {
      if (isListening) console.log(line);
      isListening ||= line.includes(url);
      if (isListening) resolve();
    });
  });
}

/** Starts Metro, with Fast Refresh, on a private port, and proxies the app's requests to it. */
export async function startMetroApp(): Promise<MetroApp> {
  const port = await findFreePort();
  const target = `http://localhost:${port}`;
  const expo = spawnExpo(['start', '--localhost', '--port', String(port)]);
  expo.stderr.pipe(process.stderr);
  const exited = once(expo, 'exit');
  const ready = waitUntilListening(expo, target);
  const proxy = createProxyServer({ target });

  return {
    ready,
    exited,
    handleRequest(request, response) {
      ready.then(() => proxy.web(request, response)).catch(() => response.destroy());
    },
    handleUpgrade(request, socket, head) {
      ready.then(() => proxy.ws(request, socket, {}, head)).catch(() => socket.destroy());
    },
    async close() {
      expo.kill();
      await exited;
    },
  };
}
