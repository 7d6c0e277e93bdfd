import { PDF_COMMAND_HANDLER_NAME, PDF_CONFIG_PLACEHOLDER } from './pdfConstants';
import type { PdfCommand, PdfViewerConfig } from './pdfViewer';

export function embedViewerConfig(viewerHtml: string, config: PdfViewerConfig): string {
  // An unescaped `<` in a name or URL could close the script element that holds the JSON.
  const json = JSON.stringify(config).replaceAll('<', '\\u003c');
  return viewerHtml.replace(PDF_CONFIG_PLACEHOLDER, () => json);
}

export function createCommandScript(command: PdfCommand): string {
  return `window.${PDF_COMMAND_HANDLER_NAME}?.(${JSON.stringify(command)});`;
}
