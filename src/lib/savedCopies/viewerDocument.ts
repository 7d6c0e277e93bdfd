import {
  APPEARANCE_EVENT_NAME,
  COPY_DATA_ELEMENT_ID,
  type CopyAppearance,
  type CopyViewerData,
} from '../../protocol/copyViewer';

/** A reserved name that never resolves, and that shares no cookies or storage with any site. */
export const COPY_VIEWER_URL = 'https://saved-copy.invalid/';

/**
 * Returns the document that displays a copy. The copy's HTML is embedded as data, and the policy
 * allows no request and no script but the one with `nonce`, which must be unpredictable.
 */
export async function createViewerDocument(data: CopyViewerData, nonce: string): Promise<string> {
  const { COPY_VIEWER_SCRIPT, COPY_VIEWER_STYLE } = await import('../../generated/copyViewer');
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

export function createAppearanceScript(appearance: CopyAppearance): string {
  const options = JSON.stringify({ detail: appearance });
  return `dispatchEvent(new CustomEvent('${APPEARANCE_EVENT_NAME}', ${options}));`;
}
