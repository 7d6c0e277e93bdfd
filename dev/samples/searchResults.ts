import type { IncomingMessage, ServerResponse } from 'node:http';

import { SAMPLE_PAGES } from './catalog';

function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

/** Stands in for a search engine. Every query finds the sample pages. */
export function serveSearchResults(request: IncomingMessage, response: ServerResponse): void {
  const { searchParams } = new URL(request.url ?? '/', `https://${request.headers.host}`);
  const query = escapeHtml(searchParams.get('q') ?? '');
  const results = Object.values(SAMPLE_PAGES).map(
    ({ url, title, description }) => `<p><a href="${url}">${title}</a><br>${description}</p>`,
  );
  response.writeHead(200, { 'content-type': 'text/html; charset=utf-8' }).end(`<!doctype html>
    <html lang="en">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${query} - Sample search</title>
    <body style="margin: 20px; font: 16px/1.5 system-ui, sans-serif">
    <h1 style="font-size: 22px">Sample results for “${query}”</h1>
    ${results.join('\n')}`);
}
