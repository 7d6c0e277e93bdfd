import { removeFragment } from '../../lib/urls';
import { appendLeaf } from './renderLeaf';
import { HTML_ATTRIBUTE_NAMES } from './sanitizeCopy';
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

/** Returns an absolute URL, or only the fragment for a link within the page. */
function getLinkTarget(link: Element): string {
  const { href, hash } = link as HTMLAnchorElement;
  if (typeof href !== 'string') return '';
  return hash && removeFragment(href) === removeFragment(location.href) ? hash : href;
}

/** Returns the kept nodes of `root` as children of a new element of `output`. */
export function renderSnapshot(root: SnapshotElement, output: Document): Element {
  const linkedIds = new Set(
    [...document.querySelectorAll('a[href*="#"]')].map(
      (link) => link.getAttribute('href')?.split('#')[1],
    ),
  );

  function listAttributes({ tagName, source }: SnapshotElement): [name: string, value: string][] {
    if (!source) return [];
    const attributes: [string, string][] = [];
    for (const name of source.getAttributeNames()) {
      const isKept =
        HTML_ATTRIBUTE_NAMES.has(name) ||
        (name === 'value' && tagName === 'li') ||
        (name === 'id' && linkedIds.has(source.id));
      if (isKept) attributes.push([name, source.getAttribute(name) ?? '']);
    }
    if (tagName === 'a') attributes.push(['href', getLinkTarget(source)]);
    if (tagName === 'ol' || tagName === 'ul') {
      attributes.push(['type', LIST_TYPES[getComputedStyle(source).listStyleType] ?? '']);
    }
    return attributes.filter(([, value]) => value);
  }

  function appendElement(target: Element, node: SnapshotElement): void {
    const attributes = listAttributes(node);
    if (node.tagName === 'span' && attributes.length === 0) return appendChildren(target, node);
    const element = target.appendChild(output.createElement(node.tagName));
    for (const [name, value] of attributes) element.setAttribute(name, value);
    appendChildren(element, node);
  }

  function appendChildren(target: Element, { children }: SnapshotElement): void {
    for (const child of children) {
      if (!child.isKept && !isSeparator(child)) target.append(' ');
      else if (child.kind === 'element') appendElement(target, child);
      else appendLeaf(target, child);
    }
  }

  const container = output.createElement('div');
  container.lang = document.documentElement.lang;
  container.dir = getComputedStyle(document.body).direction;
  appendChildren(container, root);
  return container;
}
