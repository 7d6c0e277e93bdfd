import { locateGap } from '../../../src/page/anchoring/locateGap';
import { createTextIndex } from '../../../src/page/anchoring/textIndex';
import { AFTER, BEFORE, describeMarked, joinSentences, QUOTE, UNRELATED } from './support';

async function readGap(text) {
  const anchor = await describeMarked(joinSentences(BEFORE, `⟦${QUOTE}⟧`, AFTER));
  const gap = locateGap(await createTextIndex(text), anchor);
  return gap && text.slice(gap.start, gap.end);
}

test('returns the text that replaced the quote', async () => {
  expect(await readGap(joinSentences(BEFORE, UNRELATED[0], AFTER))).toBe(UNRELATED[0]);
});

test.each([
  ['the neighbours are adjacent', [BEFORE, AFTER]],
  ['a neighbour is gone', [BEFORE, UNRELATED[0]]],
  ['the neighbours are out of order', [AFTER, UNRELATED[0], BEFORE]],
  ['a long section separates the neighbours', [BEFORE, UNRELATED[0].repeat(30), AFTER]],
])('returns null when %s', async (_name, sentences) => {
  expect(await readGap(joinSentences(...sentences))).toBeNull();
});
