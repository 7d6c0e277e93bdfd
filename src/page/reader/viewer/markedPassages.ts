import type { Passage } from '../../../protocol/anchor';
import type { PageHandlers } from '../../../protocol/requests';
import { describeRange } from '../../anchoring/describeRange';
import { htmlTextDocument } from '../../highlights/htmlTextDocument';
import { createPassageHandlers } from '../../highlights/passageHandlers';
import { postHighlightTap } from '../../runtime';
import { findMarkedRange } from '../passageMarkers';

/** Replaces the anchor of a marked passage with one made from the copy's own text. */
async function translatePassage<Item extends Passage>(passage: Item): Promise<Item> {
  const range = findMarkedRange(passage.anchor);
  const anchor = range && (await describeRange(range));
  return anchor ? { ...passage, anchor } : passage;
}

export function createMarkedPassageHandlers(): Partial<PageHandlers> {
  const { setHighlights, revealPassage } = createPassageHandlers(
    htmlTextDocument,
    postHighlightTap,
  );
  let latestHighlights: Passage[] = [];
  return {
    async setHighlights({ highlights }) {
      latestHighlights = highlights;
      const translatedHighlights = await Promise.all(highlights.map(translatePassage));
      return highlights === latestHighlights
        ? setHighlights({ highlights: translatedHighlights })
        : null;
    },
    revealPassage: async (passage) => revealPassage(await translatePassage(passage)),
  };
}
