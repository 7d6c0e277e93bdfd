import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { expect } from '@playwright/test';

import { findFreePort, listenOnLoopback } from '../../../dev/server/loopbackServer';
import { VIEWPORT } from './browserDriver';

const LAUNCH_TIMEOUT_MS = 30_000;
const SCRIPT_TIMEOUT_MS = 60_000;

/** A W3C WebDriver session with WebKitGTK. It needs a display, such as that of `xvfb-run`. */
export interface WebKitSession {
  sendCommand(path: string, body: object): Promise<unknown>;
  close(): void;
}

async function callDriver(method: string, url: string, body?: object, signal?: AbortSignal) {
  const response = await fetch(url, { method, body: body && JSON.stringify(body), signal });
  const { value } = await response.json();
  if (!response.ok) throw new Error(`${method} ${url} failed: ${value.error}: ${value.message}`);
  return value;
}

/** Opens a window with a viewport of size `VIEWPORT`. Returns the URL of its session. */
async function openWindow(driverUrl: string, proxyHost: string) {
  const signal = AbortSignal.timeout(LAUNCH_TIMEOUT_MS);
  await expect(() => callDriver('GET', `${driverUrl}/status`)).toPass({
    intervals: [50],
    timeout: LAUNCH_TIMEOUT_MS,
  });

  const alwaysMatch = {
    pageLoadStrategy: 'none',
    timeouts: { script: SCRIPT_TIMEOUT_MS },
    proxy: {
      proxyType: 'manual',
      httpProxy: proxyHost,
      sslProxy: proxyHost,
      noProxy: ['localhost', '127.0.0.1'],
    },
  };
  const session = await callDriver(
    'POST',
    `${driverUrl}/session`,
    { capabilities: { alwaysMatch } },
    signal,
  );
  const sessionUrl = `${driverUrl}/session/${session.sessionId}`;

  const heightQuery = { script: 'return outerHeight - innerHeight;', args: [] };
  const toolbarHeight = await callDriver('POST', `${sessionUrl}/execute/sync`, heightQuery, signal);
  const windowSize = { width: VIEWPORT.width, height: VIEWPORT.height + toolbarHeight };
  await callDriver('POST', `${sessionUrl}/window/rect`, windowSize, signal);
  return sessionUrl;
}

async function launchSession(): Promise<WebKitSession> {
  // Requests for any host but loopback go to a proxy that refuses them.
  const proxyServer = createServer((socket) => socket.destroy()).unref();
  const proxyPort = await listenOnLoopback(proxyServer);
  const port = await findFreePort();
  // In a process group of its own, the driver can be ended together with its browser.
  const driverProcess = spawn('WebKitWebDriver', [`--port=${port}`, '--host=127.0.0.1'], {
    stdio: 'ignore',
    detached: true,
  });
  await once(driverProcess, 'spawn');

  function stopDriver() {
    process.off('exit', stopDriver);
    proxyServer.close();
    const isRunning = driverProcess.exitCode === null && driverProcess.signalCode === null;
    if (isRunning) process.kill(-driverProcess.pid!);
  }
  process.on('exit', stopDriver);

  try {
    const sessionUrl = await openWindow(`http://127.0.0.1:${port}`, `127.0.0.1:${proxyPort}`);
    return {
      sendCommand: (path, body) => callDriver('POST', sessionUrl + path, body),
      close: stopDriver,
    };
  } catch (error) {
    stopDriver();
    throw error;
  }
}

/** WebKitGTK occasionally hangs while it starts on a busy machine, so it gets a second attempt. */
export function startWebKitSession(): Promise<WebKitSession> {
  return launchSession().catch(launchSession);
}
