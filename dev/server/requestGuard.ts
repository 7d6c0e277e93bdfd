import type { IncomingMessage } from 'node:http';

import { LOOPBACK_ADDRESS } from './loopbackServer';

/**
 * Returns true when `request` names this server in `Host` and, if it has an `Origin`, comes from
 * this server's own page. That keeps other websites out, also through DNS rebinding.
 */
export function isTrustedRequest({ headers, socket }: IncomingMessage): boolean {
  const allowedHosts = ['localhost', LOOPBACK_ADDRESS].map((name) => `${name}:${socket.localPort}`);
  if (!allowedHosts.includes(headers.host ?? '')) return false;
  return headers.origin === undefined || headers.origin === `http://${headers.host}`;
}

/** A browser always sends `Origin` with a WebSocket handshake, so it is required here. */
export function isTrustedUpgrade(request: IncomingMessage): boolean {
  return request.headers.origin !== undefined && isTrustedRequest(request);
}
