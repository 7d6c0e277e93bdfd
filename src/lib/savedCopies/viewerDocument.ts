// This module includes the viewer's script and fonts. Import it lazily.
import { COPY_VIEWER_SCRIPT, COPY_VIEWER_STYLE } from '../../generated/copyViewer';
import { COPY_DATA_ELEMENT_ID, type CopyViewerData } from '../../protocol/copyViewer';

/**
 * Returns the document that displays a copy. The copy's HTML is embedded as data, and the policy
 * allows no request and no script but the one with `nonce`, which must be unpredictable.
 */
export function createViewerDocument(data: CopyViewerData, nonce: string): string {
  const policy = [
    "default-src 'none'",
    `script-src 'nonce-${nonce}'`,
    "style-src 'unsafe-inline'",
    'font-src data:',
    'img-src data:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
  const json = JSON.stringify(data).replaceAll('<', '\\u003c');

  return `<!doctype html>
<html style="--page: ${data.appearance.page}">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta http-equiv="x-dns-prefetch-control" content="off">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<style>${COPY_VIEWER_STYLE}</style>
<body>
<script type="application/json" id="${COPY_DATA_ELEMENT_ID}">${json}</script>
<script nonce="${nonce}">${COPY_VIEWER_SCRIPT}</script>`;
}
