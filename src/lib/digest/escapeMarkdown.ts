// Escapes text only where CommonMark would read it as markup, so that a digest also reads well as
// plain text.

export const LINE_BREAK_PATTERN = /\r\n|\r|\n/;

const INLINE_MARKUP_PATTERN = /[\\&`*_~<[\]]/;
/** A backslash before ASCII punctuation or at the end of a line. */
const ACTIVE_BACKSLASH_PATTERN = /\\(?=[!-/:-@[-`{-~]|$)/gm;
const ENTITY_PATTERN = /&(?=#?\w+;)/g;
/** Delimiter runs, which are markup only in pairs. */
const PAIRED_DELIMITER_PATTERNS = [/`+/g, /\*+/g, /_+/g, /~{2,}/g];
const WORD_CHARACTER_PATTERN = /[\p{L}\p{N}]/u;

/** A heading, quotation, bullet, fence, HTML block, link definition, rule or underline. */
const BLOCK_MARKER_PATTERN =
  /^(?:#{1,6}(?:\s|$)|>|[-+*](?:\s|$)|```|~~~|<[a-z/!?]|\[(?:.*\]:|[^\]]*$)|[-=*_][-=*_\s]*$)/i;
const LIST_NUMBER_PATTERN = /^(\d{1,9})(?=[.)](?:\s|$))/;

export interface EscapeOptions {
  /** True when the document defines link labels, which makes any `[label]` a possible link. */
  hasLinkDefinitions: boolean;
}

function isInertDelimiter(run: string, index: number, text: string): boolean {
  const neighbours = [text.charAt(index - 1), text.charAt(index + run.length)];
  if (run.startsWith('`')) return false;
  if (neighbours.every((character) => character === ' ')) return true;
  return (
    run.startsWith('_') && neighbours.every((character) => WORD_CHARACTER_PATTERN.test(character))
  );
}

function escapePairedDelimiters(text: string, pattern: RegExp): string {
  let activeRunCount = 0;
  const escapedText = text.replace(pattern, (run: string, index: number) => {
    if (isInertDelimiter(run, index, text)) return run;
    activeRunCount += 1;
    return run.replace(/./g, '\\$&');
  });
  return activeRunCount > 1 ? escapedText : text;
}

function escapeInline(text: string, shouldEscapeBrackets: boolean): string {
  if (!INLINE_MARKUP_PATTERN.test(text)) return text;
  let escapedText = text.replace(ACTIVE_BACKSLASH_PATTERN, '\\\\').replace(ENTITY_PATTERN, '\\&');
  escapedText = PAIRED_DELIMITER_PATTERNS.reduce(escapePairedDelimiters, escapedText);
  if (text.includes('>')) escapedText = escapedText.replace(/<(?=\S)/g, '\\<');
  if (shouldEscapeBrackets || text.includes('](')) return escapedText.replace(/[[\]]/g, '\\$&');
  return escapedText;
}

function hasBalancedPairs(text: string, opener: string, closer: string, maxDepth: number): boolean {
  let depth = 0;
  for (const [bracket] of text.matchAll(/[[\]()]/g)) {
    if (bracket === opener) depth += 1;
    if (bracket === closer) depth -= 1;
    if (depth < 0 || depth > maxDepth) return false;
  }
  return depth === 0;
}

function escapeBlockMarker(line: string): string {
  if (!BLOCK_MARKER_PATTERN.test(line)) return line.replace(LIST_NUMBER_PATTERN, '$1\\');
  // The whole run is escaped, or its remainder could pair with another delimiter.
  return line.replace(/^(?:[`*_]+|.)/, (marker) => marker.replace(/./g, '\\$&'));
}

function collapseWhitespace(text: string): string {
  return text.replace(/[ \t\r\n]+/g, ' ').trim();
}

/** Escapes the text of an ATX heading. */
export function escapeHeading(text: string, options: EscapeOptions): string {
  const escapedText = escapeInline(collapseWhitespace(text), options.hasLinkDefinitions);
  return escapedText.replace(/(^| )(#+)$/, '$1\\$2');
}

/** Escapes text that starts a block. Its line breaks become hard breaks, and blank lines stay. */
export function escapeParagraphs(text: string, options: EscapeOptions): string {
  const lines = text.split(LINE_BREAK_PATTERN).map((line) => line.trim());
  return lines
    .join('\n')
    .trim()
    .split(/\n{2,}/)
    .map((paragraph) => escapeInline(paragraph, options.hasLinkDefinitions))
    .map((paragraph) => paragraph.split('\n').map(escapeBlockMarker).join('  \n'))
    .join('\n\n');
}

/** CommonMark guarantees three levels of parentheses in a link destination. */
const MAX_PARENTHESIS_DEPTH = 3;

function escapeDestination(url: string): string {
  const escapedUrl = url
    .replace(/[\p{Cc} <>`]/gu, encodeURIComponent)
    .replace(ACTIVE_BACKSLASH_PATTERN, '\\\\')
    .replace(ENTITY_PATTERN, '\\&');
  return hasBalancedPairs(url, '(', ')', MAX_PARENTHESIS_DEPTH)
    ? escapedUrl
    : escapedUrl.replace(/[()]/g, '\\$&');
}

/** Returns an inline link, or only the escaped `text` when `url` is null. */
export function formatLink(text: string, url: string | null, options: EscapeOptions): string {
  const line = collapseWhitespace(text);
  if (url === null) return escapeInline(line, options.hasLinkDefinitions);
  const shouldEscapeBrackets =
    options.hasLinkDefinitions || !hasBalancedPairs(line, '[', ']', Infinity);
  return `[${escapeInline(line, shouldEscapeBrackets)}](${escapeDestination(url)})`;
}
