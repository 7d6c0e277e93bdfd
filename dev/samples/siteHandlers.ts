import type { IncomingMessage, RequestListener, ServerResponse } from 'node:http';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import sirv, { type Options } from 'sirv';

import { createSamplePdf } from './articlePdf';
import { SAMPLE_PAGES } from './catalog';
import { serveSearchResults } from './searchResults';

export type HandlersByHost = Record<string, RequestListener>;

const SLOW_RESPONSE_DELAY_MS = 20_000;
const TEST_LOGIN_FORM = 'username=reader&password=sample';
const SESSION_COOKIE = 'session=reader';

function createFileHandler(host: string, options?: Options): RequestListener {
  return sirv(path.join(__dirname, 'sites', host), { dev: true, ...options });
}

function sendRedirect(response: ServerResponse, location: string): void {
  response.writeHead(303, { location }).end();
}

function sendPdf(response: ServerResponse, pdf: Buffer): void {
  response.setHeader('content-type', 'application/pdf').end(pdf);
}

function createJournalHandler(pdf: Buffer): RequestListener {
  const serveFile = createFileHandler('journal.test');
  return (request, response) => {
    if (request.url === '/latest') sendRedirect(response, SAMPLE_PAGES.article.url);
    else if (request.url === '/articles/harbour-levy.pdf') sendPdf(response, pdf);
    else serveFile(request, response);
  };
}

function createPolicyHandler(): RequestListener {
  const serveFile = createFileHandler('policy.test', { single: true });
  return (request, response) => {
    if (request.url !== '/slow-chart.svg') serveFile(request, response);
    else setTimeout(() => serveFile(request, response), SLOW_RESPONSE_DELAY_MS).unref();
  };
}

async function handleLogin(request: IncomingMessage, response: ServerResponse): Promise<void> {
  if ((await text(request)) !== TEST_LOGIN_FORM) return sendRedirect(response, '/#refused');
  response.setHeader('set-cookie', `${SESSION_COOKIE}; Max-Age=86400; HttpOnly; SameSite=Lax`);
  sendRedirect(response, '/minutes');
}

function createLibraryHandler(pdf: Buffer): RequestListener {
  const serveFile = createFileHandler('library.test');
  return (request, response) => {
    const isSignedIn = request.headers.cookie?.includes(SESSION_COOKIE);
    if (request.url === '/session') {
      handleLogin(request, response).catch(() => response.destroy());
    } else if (request.url?.startsWith('/minutes') && !isSignedIn) {
      sendRedirect(response, '/');
    } else if (request.url === '/minutes/attachment') {
      sendPdf(response.setHeader('content-disposition', 'attachment; filename="review.pdf"'), pdf);
    } else {
      serveFile(request, response);
    }
  };
}

export async function createSampleHandlers(): Promise<HandlersByHost> {
  const pdf = await createSamplePdf();
  return {
    'journal.test': createJournalHandler(pdf),
    'policy.test': createPolicyHandler(),
    'patents.test': createFileHandler('patents.test'),
    'library.test': createLibraryHandler(pdf),
  };
}

/** Returns local answers for the search engines and example.org. */
export function createPublicSiteHandlers(): HandlersByHost {
  return {
    'duckduckgo.com': serveSearchResults,
    'www.google.com': serveSearchResults,
    'www.bing.com': serveSearchResults,
    'example.org': createFileHandler('example.org'),
  };
}
