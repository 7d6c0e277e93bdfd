import type { Token } from './tokens';

/**
 * Matches whitespace (group 1) or a word of bounded length. Control characters, soft hyphens and
 * zero-width spaces match neither, and are thereby skipped.
 */
const TOKEN_PATTERN = /([^\S\ufeff]+)|[^\s\p{Cc}\u00ad\u200b\u2060-\u2064]{1,200}/gu;

function tokenizeWhitespace(whitespace: string, whiteSpaceMode: string): Token {
  if (whiteSpaceMode === 'pre-line' && whitespace.includes('\n')) {
    return { whitespace: whitespace.replace(/[^\n]/g, '') };
  }
  const isPreformatted = /^(pre|pre-wrap|break-spaces)$/.test(whiteSpaceMode);
  const preserved = isPreformatted ? whitespace : whitespace.replace(/[ \t\n\r\f]/g, '');
  if (preserved) return { whitespace: preserved.replace(/\u00a0/g, ' ').replace(/\r/g, '') };
  return whitespace.includes('\n') ? 'sourceNewline' : 'space';
}

/** Splits `node` between two offsets, lazily. `whiteSpaceMode` is its computed `white-space`. */
export function* tokenizeText(
  node: Text,
  startOffset: number,
  endOffset: number,
  whiteSpaceMode: string,
): Generator<Token> {
  for (const match of node.data.slice(startOffset, endOffset).matchAll(TOKEN_PATTERN)) {
    const [text, whitespace] = match;
    const offset = startOffset + match.index;
    yield whitespace
      ? tokenizeWhitespace(whitespace, whiteSpaceMode)
      : { text, source: { node, startOffset: offset, endOffset: offset + text.length } };
  }
}
