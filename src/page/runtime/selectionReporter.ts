import { MAX_QUOTE_LENGTH, SELECTION_DEBOUNCE_MS } from '../../protocol/constants';
import { truncateText } from '../../protocol/truncateText';
import { postMessage } from './bridge';
import { readLocation } from './location';

export interface SelectionReporter {
  /** Posts `selection` once the selection has been stable for `SELECTION_DEBOUNCE_MS`. */
  scheduleReport(): void;
  /** Posts a reported selection again: the app discards it on `ready` and on a route change. */
  repeatReport(): void;
}

export function createSelectionReporter(readSelectedText: () => string): SelectionReporter {
  let timer: number | undefined;
  let hasReportedText = false;

  function reportSelection(): void {
    const text = truncateText(readSelectedText(), MAX_QUOTE_LENGTH);
    // Moving the caret changes the selection from empty to empty.
    if (!text && !hasReportedText) return;
    hasReportedText = text !== '';
    postMessage({ kind: 'selection', text, ...readLocation() });
  }

  return {
    scheduleReport() {
      clearTimeout(timer);
      timer = window.setTimeout(reportSelection, SELECTION_DEBOUNCE_MS);
    },

    repeatReport() {
      if (hasReportedText) reportSelection();
    },
  };
}
