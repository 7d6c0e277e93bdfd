import type { Passage, PdfPage, TextAnchor } from '../../protocol/anchor';
import { CAPTURE_TYPES, type CaptureType } from '../../protocol/constants';

export { CAPTURE_TYPES, type CaptureType };

export const MAX_ANNOTATION_LENGTH = 2000;

export const CAPTURE_TYPE_LABELS: Record<CaptureType, { singular: string; plural: string }> = {
  insight: { singular: 'Insight', plural: 'Insights' },
  source_fact: { singular: 'Source Fact', plural: 'Source Facts' },
  question: { singular: 'Question', plural: 'Questions' },
  action: { singular: 'Action', plural: 'Actions' },
};

/** The contents of the capture sheet. The saved capture keeps the draft's `id`. */
export interface CaptureDraft {
  id: string;
  workspaceId: string;
  quote: string;
  annotation: string;
  type: CaptureType;
  pageTitle: string;
  /** An http(s) URL, or a local file URL from `createLocalFileUrl`. */
  pageUrl: string;
  anchor: TextAnchor | null;
  /** Percent-encoded value of a `#:~:text=` directive. */
  textFragment: string | null;
  pdfPage: PdfPage | null;
  /** True when the user typed the quote instead of selecting it. */
  isTyped: boolean;
  /** The saved copy that contains the quote. */
  savedCopyId: string | null;
}

export interface Capture extends CaptureDraft {
  /** Whether an Action has been ticked off. */
  isDone: boolean;
  capturedAt: string;
  updatedAt: string;
}

export type CaptureCounts = Record<CaptureType, number>;

export function sumCaptureCounts(counts: CaptureCounts): number {
  return CAPTURE_TYPES.reduce((total, type) => total + counts[type], 0);
}

/** Returns null for a capture without an anchor, such as a typed quote. */
export function getPassage({ anchor, pdfPage }: CaptureDraft): Passage | null {
  return anchor && { anchor, pageNumber: pdfPage?.number ?? null };
}

/** Returns `pageTitle`, followed by `, p. <label>` for a quote from a PDF. */
export function formatSourceTitle({ pageTitle, pdfPage }: CaptureDraft): string {
  return pdfPage ? `${pageTitle}, p. ${pdfPage.label}` : pageTitle;
}
