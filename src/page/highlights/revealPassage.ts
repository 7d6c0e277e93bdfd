import type { Passage, TextAnchor } from '../../protocol/anchor';
import type { PageHandlers } from '../../protocol/requests';
import { locateGap } from '../anchoring/locateGap';
import type { TextIndex, TextSpan } from '../anchoring/textIndex';
import { isSameWording } from '../anchoring/typography';
import { limitQuote } from '../selection/readQuote';
import { locatePassages, type PassageLocation } from './locatePassages';
import { paintMark } from './marks';
import type { TextDocument, TextSnapshot } from './textDocument';

const MARK_DURATION_MS = 2000;
const RETRY_INTERVAL_MS = 200;
/** A passage counts as gone once the page has loaded and its text has not changed for this long. */
const QUIET_PERIOD_MS = 2500;
const LATE_TEXT_TIMEOUT_MS = 8000;

async function waitForPassage(
  textDocument: TextDocument,
  passage: Passage,
): Promise<PassageLocation> {
  const deadline = performance.now() + LATE_TEXT_TIMEOUT_MS;
  let quietDeadline = 0;
  let previousIndex: TextIndex | undefined;
  for (;;) {
    const { readyState } = document;
    const [location] = await locatePassages(textDocument, [passage]);
    const { match, snapshot } = location;
    const now = performance.now();
    if (snapshot.index !== previousIndex || readyState !== 'complete') {
      quietDeadline = now + QUIET_PERIOD_MS;
    }
    previousIndex = snapshot.index;
    // A passage that is only partly parsed looks changed.
    const isFound = match !== null && !(match.isChanged && readyState === 'loading');
    if (isFound || !textDocument.isDynamic || now > Math.min(deadline, quietDeadline)) {
      return location;
    }
    await new Promise((resolve) => setTimeout(resolve, RETRY_INTERVAL_MS));
  }
}

function readCurrentText(snapshot: TextSnapshot, span: TextSpan): string {
  return limitQuote(snapshot.readText(span).trim()).text;
}

/** A quote that was typed or imported may hold the text as displayed (`10⁶`) and not as marked up. */
function isQuotedText({ exact, visibleText = exact }: TextAnchor, currentText: string): boolean {
  return isSameWording(visibleText, currentText);
}

export function createRevealPassageHandler(
  textDocument: TextDocument,
): PageHandlers['revealPassage'] {
  let latestPassage: Passage | undefined;
  let markTimer: ReturnType<typeof setTimeout> | undefined;

  async function showSpan(snapshot: TextSnapshot, span: TextSpan): Promise<void> {
    await snapshot.scrollToSpan(span);
    paintMark('reveal', snapshot.getRanges(span));
    clearTimeout(markTimer);
    markTimer = setTimeout(() => paintMark('reveal', []), MARK_DURATION_MS);
  }

  return async (passage) => {
    latestPassage = passage;
    const { snapshot, match } = await waitForPassage(textDocument, passage);
    if (!match) {
      const gap = locateGap(snapshot.index, passage.anchor);
      return { status: 'missing', currentText: gap ? readCurrentText(snapshot, gap) : '' };
    }
    if (passage === latestPassage) await showSpan(snapshot, match);
    if (!match.isChanged) return { status: 'unchanged' };
    const currentText = readCurrentText(snapshot, match);
    return isQuotedText(passage.anchor, currentText)
      ? { status: 'unchanged' }
      : { status: 'changed', currentText };
  };
}
