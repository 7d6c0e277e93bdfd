import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { Socket } from 'node:net';

import { WebSocketServer } from 'ws';

import { bundlePageScript } from '../../scripts/bundles/bundling';
import { SOCKET_WORKER_PATH, STREAM_PATH } from '../streamProtocol';
import { closeServer, listenOnLoopback } from './loopbackServer';
import { isTrustedRequest, isTrustedUpgrade } from './requestGuard';
import type { ViewHost } from './views/viewHost';

/** Serves the dev entry's bundle and assets. */
export interface AppHandler {
  handleRequest(request: IncomingMessage, response: ServerResponse): void;
  handleUpgrade(request: IncomingMessage, socket: Socket, head: Buffer): void;
}

export interface DevServerOptions {
  /** 0 picks a free port. */
  port: number;
  app: AppHandler;
  viewHost: ViewHost;
}

export interface DevServer {
  url: string;
  close(): void;
}

/** Serves the app and its web view stream on one loopback port. */
export async function startDevServer({
  port,
  app,
  viewHost,
}: DevServerOptions): Promise<DevServer> {
  // Metro compiles `new SharedWorker` to a dedicated worker, so this script is bundled here.
  const socketWorkerScript = await bundlePageScript('dev/webView/socketWorker.ts');
  const socketServer = new WebSocketServer({ noServer: true });
  const server = createServer((request, response) => {
    if (!isTrustedRequest(request)) {
      response.writeHead(403).end('The Host or Origin header does not match this server.');
    } else if (request.url === SOCKET_WORKER_PATH) {
      response.setHeader('content-type', 'text/javascript').end(socketWorkerScript);
    } else {
      app.handleRequest(request, response);
    }
  });

  server.on('upgrade', (request, socket: Socket, head) => {
    socket.on('error', () => socket.destroy());
    if (!isTrustedUpgrade(request)) {
      socket.end('HTTP/1.1 403 Forbidden\r\nConnection: close\r\n\r\n');
    } else if (request.url === STREAM_PATH) {
      socketServer.handleUpgrade(request, socket, head, viewHost.acceptClient);
    } else {
      app.handleUpgrade(request, socket, head);
    }
  });

  const boundPort = await listenOnLoopback(server, port).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${port} is already in use. Set PORT to another port.`);
  });

  return {
    url: `http://localhost:${boundPort}`,
    close() {
      socketServer.clients.forEach((client) => client.terminate());
      closeServer(server);
    },
  };
}
