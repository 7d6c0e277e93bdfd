import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo, type Server } from 'node:net';

import { expect } from '@playwright/test';

/** A W3C WebDriver session with WebKitGTK. It needs a display, such as that of `xvfb-run`. */
export interface WebKitSession {
  sendCommand(path: string, body: object): Promise<unknown>;
  close(): Promise<void>;
}

/** Starts a loopback server that closes every connection. */
async function startRefusingServer() {
  const server = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return server;
}

function getPort(server: Server) {
  return (server.address() as AddressInfo).port;
}

async function findFreePort() {
  const server = await startRefusingServer();
  const port = getPort(server);
  await once(server.close(), 'close');
  return port;
}

async function callDriver(method: string, url: string, body?: object) {
  const response = await fetch(url, { method, body: body && JSON.stringify(body) });
  const { value } = await response.json();
  if (!response.ok) throw new Error(`${method} ${url} failed: ${value.error}: ${value.message}`);
  return value;
}

export async function startWebKitSession(): Promise<WebKitSession> {
  const port = await findFreePort();
  const driverProcess = spawn('WebKitWebDriver', [`--port=${port}`, '--host=127.0.0.1'], {
    stdio: 'ignore',
  });
  await once(driverProcess, 'spawn');
  process.once('exit', () => driverProcess.kill());
  const driverUrl = `http://127.0.0.1:${port}`;
  await expect(() => callDriver('GET', `${driverUrl}/status`)).toPass({ intervals: [50] });

  // Requests for any host but loopback go to a proxy that refuses them.
  const proxyServer = await startRefusingServer();
  const proxyHost = `127.0.0.1:${getPort(proxyServer)}`;
  const { sessionId } = await callDriver('POST', `${driverUrl}/session`, {
    capabilities: {
      alwaysMatch: {
        pageLoadStrategy: 'none',
        timeouts: { script: 60_000 },
        proxy: {
          proxyType: 'manual',
          httpProxy: proxyHost,
          sslProxy: proxyHost,
          noProxy: ['localhost', '127.0.0.1'],
        },
      },
    },
  });
  const sessionUrl = `${driverUrl}/session/${sessionId}`;

  return {
    sendCommand: (path, body) => callDriver('POST', sessionUrl + path, body),

    async close() {
      proxyServer.close();
      await callDriver('DELETE', sessionUrl).finally(() => driverProcess.kill());
    },
  };
}
