import { listWords, type Vocabulary } from './vocabulary';

/** How a wrapped line meets the next: with a space, directly, or directly without its hyphen. */
export type LineJoin = 'space' | 'direct' | 'dehyphenate';

const MAX_TOKEN_LENGTH = 300;

/** Chinese, Japanese and Thai put no spaces between words. */
const UNSPACED_SCRIPT_PATTERN = /[\u0e00-\u0e7f\u3000-\u30ff\u3400-\u9fff\uff00-\uff60]/;
const URL_PATTERN = /https?:|www\.|%20/i;
const URL_REMAINDER_PATTERN = /[/_=%]|\w\.[a-z]/;
/** As in "pre- and post-war". */
const CONJUNCTION_PATTERN = /^(?:and|or|to|und|oder|bzw\.|sowie)$/;

function getLastToken(text: string): string {
  return text.slice(-MAX_TOKEN_LENGTH).split(/\s/).at(-1) ?? '';
}

function joinAtHyphen(before: string, after: string, vocabulary: Vocabulary): LineJoin {
  if (!/\p{L}[-‐]$/u.test(before) || !/^\p{L}/u.test(after)) return 'direct';
  const leftParts = listWords(before).at(-1) ?? [];
  const rightParts = listWords(after)[0];
  const left = leftParts[leftParts.length - 1];
  const right = rightParts[0];

  const joinedCount = vocabulary.getCount(left + right);
  const hyphenatedCount = vocabulary.getCount(`${left}-${right}`);
  if (joinedCount + hyphenatedCount > 0) {
    return hyphenatedCount > joinedCount ? 'direct' : 'dehyphenate';
  }

  const isCaseChange = /\p{Ll}.$/u.test(before)
    ? /^\p{Lu}/u.test(after)
    : /\p{Lu}{2}.$/u.test(before) && /^.?\p{Ll}/u.test(after);
  if (isCaseChange || left.length === 1 || left === 'self') return 'direct';

  const knownWordCount = [left, right].filter((word) => vocabulary.hasWholeWord(word)).length;
  const isTypedHyphen = !vocabulary.usesHyphenation() && knownWordCount > 0;
  if (CONJUNCTION_PATTERN.test(after) && (isTypedHyphen || right.length > 2)) return 'space';
  const isInsideCompound = leftParts.length + rightParts.length > 2 && knownWordCount === 2;
  return isTypedHyphen || isInsideCompound ? 'direct' : 'dehyphenate';
}

function continuesUrl(before: string, after: string): boolean {
  if (!URL_PATTERN.test(before) || /https?:/i.test(after) || /[,;)]\.?$/.test(before)) return false;
  const closesBracket = /^[(<]https?:/.test(before) && /[)>]/.test(after);
  return closesBracket || /(?:[-_=&]|:\/\/)$/.test(before) || URL_REMAINDER_PATTERN.test(after);
}

/** pdf.js omits a printed hyphen that the font maps to U+00AD, leaving two halves of a word. */
function isBrokenAtSoftHyphen(before: string, after: string, vocabulary: Vocabulary): boolean {
  if (!/\p{L}$/u.test(before) || !/^\p{Ll}/u.test(after)) return false;
  const halves = [listWords(before).flat().at(-1) ?? '', listWords(after)[0][0]];
  return (
    vocabulary.hasWholeWord(halves.join('')) &&
    !halves.some((half) => vocabulary.hasWholeWord(half))
  );
}

export function chooseLineJoin(line: string, nextLine: string, vocabulary: Vocabulary): LineJoin {
  const before = getLastToken(line);
  const [after] = nextLine.slice(0, MAX_TOKEN_LENGTH).split(/\s/, 1);
  if (continuesUrl(before, after)) return 'direct';
  if (/.[-‐]$/.test(before)) return joinAtHyphen(before, after, vocabulary);
  const isDirect =
    /.[–—/@]$/.test(before) ||
    /^—./.test(after) ||
    [before.slice(-1), after[0]].every((character) => UNSPACED_SCRIPT_PATTERN.test(character)) ||
    isBrokenAtSoftHyphen(before, after, vocabulary);
  return isDirect ? 'direct' : 'space';
}
