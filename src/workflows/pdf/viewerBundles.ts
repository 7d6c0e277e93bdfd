// These modules hold several megabytes, so none is evaluated before a PDF needs it.
import { embedViewerConfig } from '../../protocol/pdfScripts';
import type { PdfAsset, PdfViewerConfig } from '../../protocol/pdfViewer';

const ASSET_MODULE_LOADERS = {
  cMap: () => import('../../generated/pdfCMaps'),
  font: () => import('../../generated/pdfFonts'),
  decoder: () => import('../../generated/pdfDecoders'),
};

export async function loadViewerHtml(config: PdfViewerConfig): Promise<string> {
  const { PDF_VIEWER_HTML } = await import('../../generated/pdfViewer');
  return embedViewerConfig(PDF_VIEWER_HTML, config);
}

/** Returns a bundled CMap, font or image decoder as base64, or null for an unknown `name`. */
export async function loadViewerAsset({ kind, name }: PdfAsset): Promise<string | null> {
  const { ASSETS_JSON } = await ASSET_MODULE_LOADERS[kind]();
  return new Map(Object.entries<string>(JSON.parse(ASSETS_JSON))).get(name) ?? null;
}
