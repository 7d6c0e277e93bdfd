import * as v from 'valibot';

import type { PageNotification, PageReply } from '../../protocol/messages';
import {
  pageResultSchemas,
  type PageMethod,
  type PageRequestParams,
  type PageResult,
} from '../../protocol/requests';
import { createRequestScript, restrictToOrigin } from './scripts';

const DEFAULT_TIMEOUT_MS = 30_000;

/** The app's link to one document. After a navigation it sends nothing and its requests reject. */
export interface PageConnection {
  /** Rejects on timeout, on navigation, when the handler throws, or when the result is invalid. */
  sendRequest<Method extends PageMethod>(
    method: Method,
    params: PageRequestParams[Method],
    timeoutMs?: number,
  ): Promise<PageResult<Method>>;
  /** Evaluates `script` in the document, for example a bundle that registers more handlers. */
  evaluateScript(script: string): void;
  subscribe(listener: (notification: PageNotification) => void): () => void;
}

/** The side of a connection that only its channel uses. */
export interface OwnedConnection extends PageConnection {
  /** Returns false when no pending request has the reply's `requestId`. */
  handleReply(reply: PageReply): boolean;
  handleNotification(notification: PageNotification): void;
  listPendingMethods(): PageMethod[];
  close(): void;
}

interface ConnectionOptions {
  origin: string;
  injectJavaScript(script: string): void;
  createRequestId(): number;
}

interface PendingRequest {
  method: PageMethod;
  resolve(result: unknown): void;
  reject(error: Error): void;
}

export function createConnection(options: ConnectionOptions): OwnedConnection {
  const pendingRequests = new Map<number, PendingRequest>();
  const listeners = new Set<(notification: PageNotification) => void>();
  let isClosed = false;

  function evaluateScript(script: string): void {
    if (!isClosed) options.injectJavaScript(restrictToOrigin(script, options.origin));
  }

  return {
    evaluateScript,

    async sendRequest(method, params, timeoutMs = DEFAULT_TIMEOUT_MS) {
      if (isClosed) throw new Error(`Cannot send ${method}: the connection is closed`);
      const requestId = options.createRequestId();
      let timer: ReturnType<typeof setTimeout> | undefined;
      try {
        const result = await new Promise((resolve, reject) => {
          pendingRequests.set(requestId, { method, resolve, reject });
          timer = setTimeout(
            () => reject(new Error(`${method} timed out after ${timeoutMs} ms`)),
            timeoutMs,
          );
          evaluateScript(createRequestScript({ requestId, method, params }));
        });
        return v.parse(pageResultSchemas[method], result);
      } finally {
        clearTimeout(timer);
        pendingRequests.delete(requestId);
      }
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    handleReply(reply) {
      const request = pendingRequests.get(reply.requestId);
      if (!request) return false;
      pendingRequests.delete(reply.requestId);
      if (reply.kind === 'response') request.resolve(reply.result);
      else request.reject(new Error(`${request.method} failed in the page: ${reply.reason}`));
      return true;
    },

    handleNotification(notification) {
      listeners.forEach((listener) => listener(notification));
    },

    listPendingMethods: () => [...pendingRequests.values()].map(({ method }) => method),

    close() {
      isClosed = true;
      listeners.clear();
      pendingRequests.forEach(({ method, reject }) =>
        reject(new Error(`The connection closed before ${method} was answered`)),
      );
    },
  };
}
