import { findArticleLeaves } from './findArticle';
import { findDeclaredArticleLeaves } from './findDeclaredArticle';
import {
  hasVisibleText,
  isIndivisible,
  isPeripheral,
  keepNode,
  keepSubtree,
  sumTextLengths,
  type Snapshot,
  type SnapshotElement,
} from './snapshot';

/** A page whose article is shorter than either limit is not an article, and is kept whole. */
const MIN_ARTICLE_LENGTH = 500;
const MIN_ARTICLE_FRACTION = 0.15;

/** Readability drops headings, tables and whole sections that belong to the article's element. */
function restoreContent(element: SnapshotElement, isInsideArticle: boolean): void {
  const { tagName, isKept, children } = element;
  if (!isKept && (!isInsideArticle || isPeripheral(element))) return;
  // A list that Readability dropped is usually a menu.
  if (isIndivisible(element) && (isKept || tagName !== 'ul')) return keepSubtree(element);

  const isArticle = isInsideArticle || tagName === 'article' || tagName === 'main';
  for (const child of children) {
    if (child.kind === 'element') restoreContent(child, isArticle);
    else if (child.kind === 'formula') keepNode(child);
  }
}

/** Marks the page's main content as kept. */
export function keepArticle({ root, leaves }: Snapshot): void {
  const articleLeaves = findDeclaredArticleLeaves(root) ?? findArticleLeaves(root);
  const pageLength = sumTextLengths(leaves.filter(hasVisibleText));
  const minLength = Math.max(MIN_ARTICLE_LENGTH, MIN_ARTICLE_FRACTION * pageLength);
  if (sumTextLengths(articleLeaves) < minLength) return keepSubtree(root);
  articleLeaves.forEach(keepNode);
  restoreContent(root, false);
}
