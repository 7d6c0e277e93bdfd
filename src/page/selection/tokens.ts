/** Characters of a quote. `source` is absent for generated text, such as a list marker. */
export interface TextToken {
  text: string;
  source?: { node: Text; startOffset: number; endOffset: number };
}

/** Whitespace that is kept as written, unless it is at either end of the quote. */
interface PreservedWhitespace {
  whitespace: string;
}

/**
 * Whitespace that merges with its neighbours. `sourceNewline` is a space except between CJK
 * characters; `boxEdge` is a space only between digits.
 */
export type Separator = 'boxEdge' | 'sourceNewline' | 'space' | 'line' | 'paragraph';

export type Token = TextToken | PreservedWhitespace | Separator;

export interface JoinedTokens {
  text: string;
  /** Each text token, with the index in `text` at which it starts. */
  positions: { token: TextToken; index: number }[];
}

/** Han, kana and full-width forms, which are written without spaces. */
const CJK_PAIR_PATTERN = /^[\p{scx=Han}\u3000-\u30ff\uff00-\uff9f]{2}$/u;

export function isTextToken(token: Token): token is TextToken {
  return typeof token === 'object' && 'text' in token;
}

/** Separates the whitespace at both ends of `tokens` from what lies between. */
export function splitEdgeWhitespace(
  tokens: Token[],
): Record<'leading' | 'content' | 'trailing', Token[]> {
  const isTextByIndex = tokens.map(isTextToken);
  const startIndex = Math.max(0, isTextByIndex.indexOf(true));
  const endIndex = isTextByIndex.lastIndexOf(true) + 1;
  return {
    leading: tokens.slice(0, startIndex),
    content: tokens.slice(startIndex, endIndex),
    trailing: tokens.slice(endIndex),
  };
}

function resolveGap(gap: Exclude<Token, TextToken>[], before: string, after: string): string {
  let whitespace = '';
  let newlineCount = 0;
  for (const token of gap) {
    if (typeof token === 'object') {
      whitespace += token.whitespace;
      newlineCount += token.whitespace.split('\n').length - 1;
    } else if (token === 'line' || token === 'paragraph') {
      newlineCount = Math.max(newlineCount, token === 'line' ? 1 : 2);
      whitespace = '\n'.repeat(Math.min(newlineCount, 2));
    }
  }
  if (whitespace || gap.length === 0) return whitespace;

  const neighbours = `${[...before.slice(-2)].pop()}${[...after.slice(0, 2)][0]}`;
  if (gap.includes('sourceNewline')) return CJK_PAIR_PATTERN.test(neighbours) ? '' : ' ';
  return gap.includes('space') || /^\d\d$/.test(neighbours) ? ' ' : '';
}

/** Joins `tokens` into text that has no whitespace at either end. */
export function joinTokens(tokens: Token[]): JoinedTokens {
  const joined: JoinedTokens = { text: '', positions: [] };
  let gap: Exclude<Token, TextToken>[] = [];
  let previousText = '';
  for (const token of tokens) {
    if (!isTextToken(token)) {
      gap.push(token);
      continue;
    }
    if (previousText) joined.text += resolveGap(gap, previousText, token.text);
    joined.positions.push({ token, index: joined.text.length });
    joined.text += token.text;
    previousText = token.text;
    gap = [];
  }
  return joined;
}
