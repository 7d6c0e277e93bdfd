import { createServer, type OutgoingHttpHeaders, type RequestListener } from 'node:http';

import {
  closeServer,
  listenOnLoopback,
  LOOPBACK_ADDRESS,
} from '../../../dev/server/loopbackServer';

/** An HTTP server on loopback, private to one test. */
export type Site = Awaited<ReturnType<typeof startSite>>;

export async function startSite() {
  const listeners = new Map<string, RequestListener>();
  const requestedPaths: string[] = [];
  const server = createServer((request, response) => {
    const [path] = request.url!.split('?');
    requestedPaths.push(path);
    const listener = listeners.get(path);
    if (listener) listener(request, response);
    else response.writeHead(404).end();
  });
  const port = await listenOnLoopback(server);
  const origin = `http://${LOOPBACK_ADDRESS}:${port}`;

  /** Answers requests for `path` with `listener`. Returns the URL. */
  function addRoute(path: string, listener: RequestListener) {
    listeners.set(path, listener);
    return origin + path;
  }

  /** Serves `body` at `path`, as HTML unless `headers` has a `content-type`. Returns the URL. */
  function serveFile(path: string, body: string | Uint8Array, headers: OutgoingHttpHeaders = {}) {
    return addRoute(path, (_request, response) => {
      response.writeHead(200, { 'content-type': 'text/html; charset=utf-8', ...headers }).end(body);
    });
  }

  return {
    origin,
    /** A second origin for the same routes. */
    otherOrigin: `http://localhost:${port}`,
    requestedPaths,
    addRoute,
    serveFile,
    close: () => closeServer(server),
  };
}
