import * as v from 'valibot';

import { MAX_COPY_HTML_LENGTH, MAX_MESSAGE_LENGTH } from '../../protocol/constants';
import { pageMessageSchema, type PageNotification } from '../../protocol/messages';
import type { PageMethod } from '../../protocol/requests';
import { createConnection, type OwnedConnection, type PageConnection } from './connection';
import { createRateLimiter } from './rateLimiter';

const DEFAULT_MESSAGES_PER_SECOND = 50;

const LARGE_RESPONSE_METHODS: PageMethod[] = ['extractCopy', 'readPdfChunk'];
/** JSON escaping can double the length of a copy's HTML. */
const MAX_LARGE_MESSAGE_LENGTH = 2 * MAX_COPY_HTML_LENGTH;

export interface PageChannelOptions {
  injectJavaScript(script: string): void;
  /** The main frame's URL as the platform reports it. Messages from other origins are dropped. */
  getMainFrameUrl(): string | null;
  onNotification(notification: PageNotification): void;
  /** Receives parsed JSON that is not a page message, such as the PDF viewer's own messages. */
  onOtherMessage?(value: unknown): void;
  maxMessagesPerSecond?: number;
}

/** The only path between one web view's untrusted content and the app. */
export interface PageChannel {
  /** Handler for `WebViewProps.onMessage`. Checks the rate, size, origin and shape. */
  receiveMessage(data: string, senderUrl: string): void;
  /** Closes the previous connection and opens one to the document at the http(s) `url`. */
  connect(url: string): PageConnection;
  disconnect(): void;
}

function parseJson(data: string): unknown {
  try {
    return JSON.parse(data);
  } catch {
    return null;
  }
}

/** Extracts the origin from a URL that the platform serialised, without the cost of parsing it. */
function getOrigin(url: string): string | null {
  const [, scheme, host] = /^(https?:\/\/)(?:[^/?#@]*@)?([^/?#]+)/.exec(url) ?? [];
  return scheme && host ? scheme + host : null;
}

export function createPageChannel(options: PageChannelOptions): PageChannel {
  const takeToken = createRateLimiter(options.maxMessagesPerSecond ?? DEFAULT_MESSAGES_PER_SECOND);
  let connection: OwnedConnection | null = null;
  let requestCount = 0;
  /** Set once a document has sent a large message that nothing requested. */
  let areLargeMessagesBlocked = false;

  function getMaxMessageLength(): number {
    const isLargeResponseExpected = connection
      ?.listPendingMethods()
      .some((method) => LARGE_RESPONSE_METHODS.includes(method));
    return isLargeResponseExpected && !areLargeMessagesBlocked
      ? MAX_LARGE_MESSAGE_LENGTH
      : MAX_MESSAGE_LENGTH;
  }

  /** Returns true when `value` answered a pending request. */
  function dispatchMessage(value: unknown): boolean {
    const parsed = v.safeParse(pageMessageSchema, value);
    if (!parsed.success) {
      options.onOtherMessage?.(value);
      return false;
    }
    const message = parsed.output;
    if (message.kind === 'response' || message.kind === 'failure') {
      return connection?.handleReply(message) ?? false;
    }
    options.onNotification(message);
    connection?.handleNotification(message);
    return false;
  }

  function disconnect(): void {
    connection?.close();
    connection = null;
  }

  return {
    receiveMessage(data, senderUrl) {
      // The origin is checked first, so that a third-party frame cannot use up the page's tokens.
      const senderOrigin = getOrigin(senderUrl);
      if (!senderOrigin || senderOrigin !== getOrigin(options.getMainFrameUrl() ?? '')) return;
      if (data.length > getMaxMessageLength() || !takeToken()) return;
      const wasRequested = dispatchMessage(parseJson(data));
      if (data.length > MAX_MESSAGE_LENGTH && !wasRequested) areLargeMessagesBlocked = true;
    },

    connect(url) {
      disconnect();
      areLargeMessagesBlocked = false;
      connection = createConnection({
        origin: new URL(url).origin,
        injectJavaScript: options.injectJavaScript,
        createRequestId: () => ++requestCount,
      });
      return connection;
    },

    disconnect,
  };
}
