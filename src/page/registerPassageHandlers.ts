import { PAGE_API_NAME } from '../protocol/constants';
import type { SelectionSnapshot } from '../protocol/requests';
import { describeRange } from './anchoring/describeRange';
import { createTextFragment } from './anchoring/textFragment';
import { htmlTextDocument } from './highlights/htmlTextDocument';
import { createPassageHandlers } from './highlights/passageHandlers';
import { postHighlightTap } from './runtime/bridge';
import type { SelectedQuote } from './selection/selectionTracker';

async function createSnapshot({ range, ...quote }: SelectedQuote): Promise<SelectionSnapshot> {
  if (range?.collapsed) {
    // The selection crosses a shadow boundary, which no range can, so its text alone locates it.
    const textOnlyAnchor = { exact: quote.text, prefix: '', suffix: '' };
    return { ...quote, anchor: textOnlyAnchor, textFragment: null, pdfPage: null };
  }
  const [anchor, textFragment] = range
    ? await Promise.all([describeRange(range), createTextFragment(range)])
    : [null, null];
  return { ...quote, anchor, textFragment, pdfPage: null };
}

/** Adds capturing, highlights and find to the document's runtime, unless it already has them. */
export function registerPassageHandlers(): void {
  const runtime = window[PAGE_API_NAME];
  if (!runtime || runtime.hasPassageHandlers) return;
  runtime.hasPassageHandlers = true;
  runtime.registerHandlers({
    ...createPassageHandlers(htmlTextDocument, postHighlightTap),

    getSelection() {
      const quote = runtime.readSelection?.();
      return quote ? createSnapshot(quote) : null;
    },
  });
}
