import type { TextAnchor } from '../../protocol/anchor';

/** Whitespace and invisible characters, which differ between a page's markup and its copy's. */
const IGNORED_CHARACTER_PATTERN = /[\s\p{Cf}\p{Cc}]+/gu;

/** A quote of this many characters identifies its passage without any context. */
const DISTINCTIVE_QUOTE_LENGTH = 80;
const CONTEXT_LENGTH = 32;

/** The entities that HTML serialisation writes in text. */
const ENTITY_CHARACTERS: Record<string, string> = { amp: '&', lt: '<', gt: '>', nbsp: ' ' };

export function compactText(text: string): string {
  return text.replace(IGNORED_CHARACTER_PATTERN, '');
}

/** Applies `compactText` to `anchor` and keeps only the context next to the quote. */
export function compactAnchor({ exact, prefix, suffix }: TextAnchor): TextAnchor {
  return {
    exact: compactText(exact),
    prefix: compactText(prefix).slice(-CONTEXT_LENGTH),
    suffix: compactText(suffix).slice(0, CONTEXT_LENGTH),
  };
}

/** `anchor` is a result of `compactAnchor`. */
export function requiresContext(anchor: TextAnchor): boolean {
  return anchor.exact.length < DISTINCTIVE_QUOTE_LENGTH;
}

function extractText(html: string): string {
  return html
    .replace(/<[^<>]*>/g, '')
    .replace(/&(amp|lt|gt|nbsp);/g, (entity, name: string) => ENTITY_CHARACTERS[name] ?? entity);
}

/** True when a copy's `html` has the passage itself, not only the same few words elsewhere. */
export function containsPassage(html: string, anchor: TextAnchor): boolean {
  const compactedAnchor = compactAnchor(anchor);
  const { exact, prefix, suffix } = compactedAnchor;
  const passageText = requiresContext(compactedAnchor) ? prefix + exact + suffix : exact;
  return compactText(extractText(html)).includes(passageText);
}
