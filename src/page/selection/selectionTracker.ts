import { getFocusedDocument, getFocusedElement, observeSelectionInFrames } from './frames';
import { limitQuote, readQuote, type QuoteText } from './readQuote';
import { getSelectedRange } from './selectedRange';
import { isTextMasked } from './visibility';

export interface SelectedQuote extends QuoteText {
  /** Absent for the value of a text field. */
  range?: Range;
}

export interface SelectionTracker {
  /** Starts tracking, and calls `listener` after each change. */
  observeSelection(listener: () => void): void;
  readSelection(): SelectedQuote | null;
  clearSelection(): void;
}

type TextField = HTMLInputElement | HTMLTextAreaElement;

function getFieldWithSelection(ownerDocument: Document): TextField | null {
  const field = getFocusedElement(ownerDocument) as TextField | null;
  return field && field.selectionStart !== field.selectionEnd ? field : null;
}

function readFieldSelection(field: TextField): SelectedQuote | null {
  // `autocomplete` identifies a password that the page's "Show" button has made visible.
  const isPassword = `${field.type} ${field.autocomplete}`.includes('password');
  if (isPassword || isTextMasked(getComputedStyle(field))) return null;
  return limitQuote(field.value.slice(field.selectionStart ?? 0, field.selectionEnd ?? 0).trim());
}

function readDocumentSelection(ownerDocument: Document): SelectedQuote | null {
  const field = getFieldWithSelection(ownerDocument);
  if (field) return readFieldSelection(field);
  const range = getSelectedRange(ownerDocument);
  return range && readQuote(range);
}

/** Each frame has a selection of its own. The tracker follows the one that changed last. */
export function createSelectionTracker(): SelectionTracker {
  let latestDocument = document;
  const listCandidates = (): Set<Document> => new Set([latestDocument, getFocusedDocument()]);

  return {
    observeSelection(listener) {
      observeSelectionInFrames((changedDocument) => {
        latestDocument = changedDocument;
        listener();
      });
    },

    readSelection() {
      for (const candidate of listCandidates()) {
        const quote = readDocumentSelection(candidate);
        if (quote?.text) return quote;
      }
      return null;
    },

    clearSelection() {
      for (const candidate of listCandidates()) {
        const field = getFieldWithSelection(candidate);
        if (field) field.selectionStart = field.selectionEnd;
        else candidate.getSelection()?.removeAllRanges();
      }
    },
  };
}
