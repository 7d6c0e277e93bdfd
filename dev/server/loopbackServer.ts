import { once } from 'node:events';
import type { Server as HttpServer } from 'node:http';
import { createServer, type AddressInfo, type Server } from 'node:net';

export const LOOPBACK_ADDRESS = '127.0.0.1';

/** Returns the bound port. When `port` is 0, the system picks a free one. */
export async function listenOnLoopback(server: Server, port = 0): Promise<number> {
  await once(server.listen(port, LOOPBACK_ADDRESS), 'listening');
  return (server.address() as AddressInfo).port;
}

export async function findFreePort(): Promise<number> {
  const server = createServer();
  const port = await listenOnLoopback(server);
  await once(server.close(), 'close');
  return port;
}

/** Stops listening and drops open connections. */
export function closeServer(server: HttpServer): void {
  server.close();
  server.closeAllConnections();
}
