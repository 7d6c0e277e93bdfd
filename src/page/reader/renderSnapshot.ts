import { renderTag, type Attribute } from './markup';
import { renderLeaf } from './renderLeaf';
import { HTML_ATTRIBUTE_NAMES, isSafeAttribute } from './sanitizeCopy';
import { hasVisibleText, type SnapshotElement, type SnapshotNode } from './snapshot';

const LIST_TYPES: Record<string, string> = {
  'lower-alpha': 'a',
  'lower-latin': 'a',
  'upper-alpha': 'A',
  'upper-latin': 'A',
  'lower-roman': 'i',
  'upper-roman': 'I',
  none: 'none',
};

/** Separators have no text for Readability to keep, so they follow their parent. */
function isSeparator(node: SnapshotNode): boolean {
  if (node.kind !== 'element') return !hasVisibleText(node);
  return node.tagName === 'hr' || (!node.isBlock && node.children.every(isSeparator));
}

/** Returns the kept nodes of `root`, followed by `appendixHtml`, as one element. */
export function renderSnapshot(root: SnapshotElement, appendixHtml: string): string {
  const [pageUrl] = location.href.split('#');
  const linkedIds = new Set(
    [...document.querySelectorAll('a[href*="#"]')].map(
      (link) => link.getAttribute('href')?.split('#')[1],
    ),
  );

  /** Returns an absolute URL, or only the fragment for a link within the page. */
  function getLinkTarget({ href }: HTMLAnchorElement | SVGAElement): string | null {
    if (typeof href !== 'string') return null;
    return href.startsWith(`${pageUrl}#`) ? href.slice(pageUrl.length) : href;
  }

  function getKeptValue(source: Element, tagName: string, name: string): string | null {
    if (name === 'href' && tagName === 'a') return getLinkTarget(source as HTMLAnchorElement);
    const isKept =
      HTML_ATTRIBUTE_NAMES.has(name) ||
      (name === 'value' && tagName === 'li') ||
      (name === 'id' && (linkedIds.has(source.id) || linkedIds.has(encodeURI(source.id))));
    return isKept ? source.getAttribute(name) : null;
  }

  function listAttributes({ tagName, source }: SnapshotElement): Attribute[] {
    if (!source) return [];
    const attributes: Attribute[] = [];
    for (const name of source.getAttributeNames()) {
      const value = getKeptValue(source, tagName, name);
      if (value && isSafeAttribute(tagName, name, value)) attributes.push([name, value]);
    }
    const listType =
      (tagName === 'ol' || tagName === 'ul') && LIST_TYPES[getComputedStyle(source).listStyleType];
    if (listType) attributes.push(['type', listType]);
    return attributes;
  }

  function renderNode(node: SnapshotNode): string {
    if (!node.isKept && !isSeparator(node)) return ' ';
    if (node.kind !== 'element') return renderLeaf(node);
    const attributes = listAttributes(node);
    const content = renderChildren(node);
    return node.tagName === 'span' && attributes.length === 0
      ? content
      : renderTag(node.tagName, attributes, content);
  }

  function renderChildren({ children }: SnapshotElement): string {
    return children.reduce((html, child) => html + renderNode(child), '');
  }

  const rootAttributes: Attribute[] = [
    ['lang', document.documentElement.lang],
    ['dir', getComputedStyle(document.body).direction],
  ];
  return renderTag('div', rootAttributes, renderChildren(root) + appendixHtml);
}
