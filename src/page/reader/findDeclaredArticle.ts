import {
  hasVisibleText,
  isPeripheral,
  sumTextLengths,
  type SnapshotElement,
  type SnapshotLeaf,
} from './snapshot';

/** The share of a page's content that its `main` or `article` element must hold to be trusted. */
const MIN_DECLARED_FRACTION = 0.95;
/** A list with a higher share of link text is a menu. */
const MAX_LINK_FRACTION = 0.8;

function measureText({ children }: SnapshotElement, isLinkTextOnly: boolean): number {
  let length = 0;
  for (const child of children) {
    if (child.kind === 'element')
      length += measureText(child, isLinkTextOnly && child.tagName !== 'a');
    else if (!isLinkTextOnly && hasVisibleText(child)) length += child.text.length;
  }
  return length;
}

function isMenu(element: SnapshotElement): boolean {
  return (
    element.tagName === 'ul' &&
    measureText(element, true) > MAX_LINK_FRACTION * measureText(element, false)
  );
}

/**
 * Returns the content leaves of the page's only `article` element, or else of its `main` element.
 * Returns null if there is no such element, or if other content competes with it.
 */
export function findDeclaredArticleLeaves(root: SnapshotElement): SnapshotLeaf[] | null {
  const articleTagName = ['article', 'main'].find((name) => root.source?.querySelector(name));
  if (!articleTagName) return null;
  const innerLeaves: SnapshotLeaf[] = [];
  const outerLeaves: SnapshotLeaf[] = [];
  let articleCount = 0;

  function collectLeaves({ children }: SnapshotElement, leaves: SnapshotLeaf[]): void {
    for (const child of children) {
      if (child.kind !== 'element') {
        if (hasVisibleText(child)) leaves.push(child);
      } else if (child.tagName === articleTagName) {
        articleCount++;
        collectLeaves(child, innerLeaves);
      } else if (child.tagName === 'form') {
        // A form can be a search box or a wrapper of the whole text.
        collectLeaves(child, outerLeaves);
      } else if (!isPeripheral(child) && !isMenu(child)) {
        collectLeaves(child, leaves);
      }
    }
  }

  collectLeaves(root, outerLeaves);
  const innerLength = sumTextLengths(innerLeaves);
  const minLength = MIN_DECLARED_FRACTION * (innerLength + sumTextLengths(outerLeaves));
  return articleCount === 1 && innerLength >= minLength ? innerLeaves : null;
}
