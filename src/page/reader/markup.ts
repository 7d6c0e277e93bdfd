export type Attribute = [name: string, value: string];

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

export function escapeText(text: string): string {
  return text.replace(/[&<>"]/g, (character) => ENTITIES[character]);
}

/** `tagName` and the attribute names must come from an allow-list. `content` is HTML. */
export function renderTag(tagName: string, attributes: Attribute[], content = ''): string {
  let startTag = `<${tagName}`;
  for (const [name, value] of attributes) startTag += ` ${name}="${escapeText(value)}"`;
  return tagName === 'br' || tagName === 'hr'
    ? `${startTag}>`
    : `${startTag}>${content}</${tagName}>`;
}

export function renderMarker(id: string): string {
  return renderTag('span', [['id', id]]);
}
