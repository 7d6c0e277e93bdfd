import type { SelectionSnapshot } from '../protocol/requests';
import { describeRange } from './anchoring/describeRange';
import { createTextFragment } from './anchoring/textFragment';
import { htmlTextDocument } from './highlights/htmlTextDocument';
import { createPassageHandlers } from './highlights/passageHandlers';
import { postMessage, startPageRuntime } from './runtime';
import { createSelectionTracker, type SelectedQuote } from './selection/selectionTracker';

async function createSnapshot({ range, ...quote }: SelectedQuote): Promise<SelectionSnapshot> {
  const [anchor, textFragment] = range
    ? await Promise.all([describeRange(range), createTextFragment(range)])
    : [null, null];
  return { ...quote, anchor, textFragment, pdfPage: null };
}

/** Makes a web page or a saved copy speak the protocol. It can be called more than once. */
export function startHtmlDocument(): void {
  const { observeSelection, readSelection, clearSelection } = createSelectionTracker();

  startPageRuntime({
    observeSelection,
    readSelectedText: () => readSelection()?.text ?? '',
    createHandlers: () => ({
      ...createPassageHandlers(htmlTextDocument, (key) =>
        postMessage({ kind: 'highlightTap', key }),
      ),

      getSelection() {
        const quote = readSelection();
        return quote && createSnapshot(quote);
      },

      clearSelection() {
        clearSelection();
        return null;
      },
    }),
  });
}
