import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { PDF_CONFIG_PLACEHOLDER } from '../../src/protocol/pdfConstants';
import { bundlePageScript, writeGeneratedModule } from './bundling';

const PDFJS_DIRECTORY = path.dirname(require.resolve('pdfjs-dist/package.json'));

/** The viewer's only request is for the PDF, and its `same-origin` mode confines it. */
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline' 'wasm-unsafe-eval'",
  'worker-src blob:',
  'connect-src http: https:',
  "style-src 'unsafe-inline'",
  'img-src data: blob:',
  'font-src data:',
].join('; ');

async function createViewerHtml(): Promise<string> {
  const [styles, workerScript, viewerScript] = await Promise.all([
    bundlePageScript('src/page/pdf/viewer.css'),
    bundlePageScript('src/page/pdf/worker.ts'),
    bundlePageScript('src/page/pdf/main.ts'),
  ]);
  return `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=8">
<link rel="icon" href="data:,">
<style>${styles}</style>
<script id="config" type="application/json">${PDF_CONFIG_PLACEHOLDER}</script>
<script id="worker" type="text/plain">${workerScript}</script>
<body><script>${viewerScript}</script></body>`;
}

/** Writes a module whose `ASSETS_JSON` maps the names of matching pdf.js files to base64. */
async function buildAssets(moduleName: string, directory: string, pattern: RegExp): Promise<void> {
  const assetDirectory = path.join(PDFJS_DIRECTORY, directory);
  const assets: Record<string, string> = {};
  for (const name of await readdir(assetDirectory)) {
    if (pattern.test(name))
      assets[name] = await readFile(path.join(assetDirectory, name), 'base64');
  }
  await writeGeneratedModule(moduleName, { ASSETS_JSON: JSON.stringify(assets) });
}

/** Builds the viewer and the files that it requests on demand. pdf.js's script engine is omitted. */
export async function buildPdfViewer(): Promise<void> {
  await Promise.all([
    buildAssets('pdfCMaps', 'cmaps', /\.bcmap$/),
    buildAssets('pdfFonts', 'standard_fonts', /\.(pfb|ttf)$/),
    buildAssets('pdfDecoders', 'wasm', /^(jbig2|openjpeg)\.wasm$/),
  ]);
  await writeGeneratedModule('pdfViewer', { PDF_VIEWER_HTML: await createViewerHtml() });
}
