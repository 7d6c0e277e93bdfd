import { MAX_PDF_BYTES } from '../../lib/models/savedCopy';
import { formatCount } from '../../lib/numbers';
import { MAX_PDF_PAGE_COUNT } from '../../protocol/pdfConstants';

export const PDF_ERROR_MESSAGES = {
  notPdf: "This file isn't a PDF.",
  damaged: "This PDF is damaged and can't be opened.",
  tooLarge: `This PDF is too large. Ibid opens files up to ${MAX_PDF_BYTES / 1024 / 1024} MB and ${formatCount(MAX_PDF_PAGE_COUNT, 'page')}.`,
  interrupted: 'The download was interrupted. Check your connection and try again.',
  unreadable: "This PDF couldn't be read from your device.",
  rendererGone: 'The PDF closed unexpectedly. Your device may be low on memory.',
} as const;
