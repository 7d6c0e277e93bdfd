import type { TextAnchor } from './anchor';

/** A quote of this many characters is found again without its context, unless the page repeats it. */
const DISTINCTIVE_QUOTE_LENGTH = 60;

/** The entities that a copy is written with. */
const ENTITY_CHARACTERS: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"' };

function requiresContext({ exact, visibleText, duplicateScore }: TextAnchor): boolean {
  return (visibleText ?? exact).length < DISTINCTIVE_QUOTE_LENGTH || duplicateScore !== undefined;
}

function removeWhitespace(text: string): string {
  return text.replace(/\s+/g, '');
}

export function extractCopyText(html: string): string {
  return html
    .replace(/<[^<>]*>/g, '')
    .replace(/&(amp|lt|gt|quot);/g, (entity, name: string) => ENTITY_CHARACTERS[name] ?? entity);
}

/** True when a copy's `text` has the passage itself, not only the same few words elsewhere. */
export function containsPassage(text: string, anchor: TextAnchor): boolean {
  const { exact, visibleText = exact, prefix, suffix } = anchor;
  const copyText = removeWhitespace(text);
  return [exact, visibleText].some((quote) =>
    copyText.includes(removeWhitespace(requiresContext(anchor) ? prefix + quote + suffix : quote)),
  );
}
