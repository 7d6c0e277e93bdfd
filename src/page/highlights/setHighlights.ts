import { CAPTURE_TYPES } from '../../protocol/constants';
import type { PageHandlers, PassageHighlight } from '../../protocol/requests';
import { mapInSteps, runInSlices } from '../anchoring/slices';
import { observeHighlightTaps } from './highlightTaps';
import { locatePassages } from './locatePassages';
import { paintMark } from './marks';
import type { TextDocument } from './textDocument';

export function createSetHighlightsHandler(
  textDocument: TextDocument,
  onHighlightTap: (key: number) => void,
): PageHandlers['setHighlights'] {
  const setTapTargets = observeHighlightTaps(onHighlightTap);
  let currentHighlights: PassageHighlight[] = [];
  let unsubscribe: (() => void) | undefined;
  let startedCount = 0;
  let paintedNumber = 0;

  async function refreshHighlights(): Promise<void> {
    const refreshNumber = ++startedCount;
    const highlights = currentHighlights;
    const locations = await locatePassages(textDocument, highlights);
    const rangeLists = await runInSlices(
      mapInSteps(locations, ({ snapshot, match }) => (match ? snapshot.getRanges(match) : [])),
    );
    if (refreshNumber < paintedNumber) return;
    paintedNumber = refreshNumber;

    const targets = locations.flatMap(({ snapshot, match }, index) => {
      if (!match) return [];
      const { key, type } = highlights[index];
      return { key, type, ranges: rangeLists[index], length: match.end - match.start };
    });
    for (const type of CAPTURE_TYPES) {
      paintMark(
        type,
        targets.flatMap((target) => (target.type === type ? target.ranges : [])),
      );
    }
    // Shortest first, so that a highlight inside another one can be tapped.
    setTapTargets(targets.sort((first, second) => first.length - second.length));
  }

  return async ({ highlights }) => {
    currentHighlights = highlights;
    if (highlights.length > 0) {
      unsubscribe ??= textDocument.subscribe(refreshHighlights);
    } else {
      unsubscribe?.();
      unsubscribe = undefined;
    }
    await refreshHighlights();
    return null;
  };
}
