import type { NavigationRequest } from '../../../src/lib/navigation/events';
import type { WebViewSource } from '../../../src/services/webView';
import { runInBackground } from './runInBackground';
import type { ViewContext } from './viewContext';

interface Header {
  name: string;
  value: string;
}

function getHeader(headers: Header[], name: string): string {
  return headers.find((header) => header.name.toLowerCase() === name)?.value ?? '';
}

function isDownload(statusCode: number, headers: Header[]): boolean {
  const isPdf = /^application\/pdf/i.test(getHeader(headers, 'content-type'));
  const isAttachment = /^attachment/i.test(getHeader(headers, 'content-disposition'));
  return statusCode < 300 && (isPdf || isAttachment);
}

/**
 * Pauses each document request until `isRequestAllowed` answers, supplies an HTML `source`, and
 * turns a PDF or attachment response into a `download` event.
 */
export async function interceptDocumentRequests(
  { session, mainFrameId, queueEvent }: ViewContext,
  source: WebViewSource,
  isRequestAllowed: (request: NavigationRequest) => Promise<boolean>,
): Promise<void> {
  function abortRequest(requestId: string): Promise<unknown> {
    return session.send('Fetch.failRequest', { requestId, errorReason: 'Aborted' });
  }

  async function handleRequest(requestId: string, request: NavigationRequest): Promise<unknown> {
    if (!(await isRequestAllowed(request))) return abortRequest(requestId);
    const { url, isTopFrame } = request;
    if (isTopFrame) queueEvent({ kind: 'loadStart', url });
    if (isTopFrame && source.kind === 'html' && url === new URL(source.baseUrl).href) {
      return session.send('Fetch.fulfillRequest', {
        requestId,
        responseCode: 200,
        responseHeaders: [{ name: 'Content-Type', value: 'text/html; charset=utf-8' }],
        body: Buffer.from(source.html).toString('base64'),
      });
    }
    return session.send('Fetch.continueRequest', { requestId, interceptResponse: isTopFrame });
  }

  function handleResponse(
    requestId: string,
    url: string,
    statusCode: number,
    headers: Header[],
  ): Promise<unknown> {
    if (isDownload(statusCode, headers)) {
      queueEvent({ kind: 'download', url });
      return abortRequest(requestId);
    }
    if (statusCode >= 400) queueEvent({ kind: 'httpError', url, statusCode });
    return session.send('Fetch.continueRequest', { requestId });
  }

  session.on('Fetch.requestPaused', (paused) => {
    const { requestId, request, frameId, responseStatusCode, responseHeaders = [] } = paused;
    const url = request.url + (request.urlFragment ?? '');
    if (paused.responseErrorReason) {
      runInBackground(session.send('Fetch.continueRequest', { requestId }));
    } else if (responseStatusCode) {
      runInBackground(handleResponse(requestId, url, responseStatusCode, responseHeaders));
    } else {
      const isTopFrame = frameId === mainFrameId;
      const requiresWebView = request.method !== 'GET';
      runInBackground(handleRequest(requestId, { url, isTopFrame, requiresWebView }));
    }
  });
  await session.send('Fetch.enable', { patterns: [{ resourceType: 'Document' }] });
}
