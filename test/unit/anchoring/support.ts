import * as v from 'valibot';

import { describeSpan } from '../../../src/page/anchoring/describeSpan';
import { locateAnchors } from '../../../src/page/anchoring/locateAnchors';
import { createTextIndex } from '../../../src/page/anchoring/textIndex';
import { textAnchorSchema } from '../../../src/protocol/anchor';

export * from './sentences';

export function joinSentences(...sentences) {
  return sentences.join(' ');
}

/** Describes the part of `markedText` between ⟦ and ⟧, and validates the anchor as the app does. */
export async function describeMarked(markedText) {
  const span = { start: markedText.indexOf('⟦'), end: markedText.indexOf('⟧') - 1 };
  const anchor = await describeSpan(await createTextIndex(removeMarks(markedText)), span);
  return v.parse(textAnchorSchema, anchor);
}

export function removeMarks(markedText) {
  return markedText.replace(/[⟦⟧]/g, '');
}

/** Locates `anchor` in `markedText` without its marks, and marks the match instead. */
export async function locateAndMark(anchor, markedText) {
  const text = removeMarks(markedText);
  const [match] = await locateAnchors(await createTextIndex(text), [anchor]);
  if (!match) return { status: 'missing', markedText: text };
  const { start, end, isChanged } = match;
  return {
    status: isChanged ? 'changed' : 'unchanged',
    markedText: `${text.slice(0, start)}⟦${text.slice(start, end)}⟧${text.slice(end)}`,
  };
}

/** Asserts that the quote marked in `originalText` is found where `markedText` marks it. */
export async function expectMatch(originalText, markedText, status) {
  const anchor = await describeMarked(originalText);
  expect(await locateAndMark(anchor, markedText)).toEqual({ status, markedText });
}
