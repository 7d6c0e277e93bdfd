import { Readability } from '@mozilla/readability';

import {
  hasVisibleText,
  keepNode,
  keepSubtree,
  type Snapshot,
  type SnapshotElement,
  type SnapshotLeaf,
} from './snapshot';

/** A page whose article is shorter than either limit is not an article, and is kept whole. */
const MIN_ARTICLE_LENGTH = 500;
const MIN_ARTICLE_FRACTION = 0.15;

const SCORED_ATTRIBUTE_NAMES = ['class', 'id', 'role'];

/** Elements that mislead when a part is missing: a sentence, a numbered item, a table row. */
const INDIVISIBLE_TAG_PATTERN = /^(?:p|h[1-6]|ol|dl|table|pre|blockquote|figure)$/;
const PERIPHERAL_SELECTOR =
  'nav,aside,footer,form,[role=navigation],[role=complementary],[role=dialog]';

/** Builds the least that Readability needs for scoring: blocks, links and text. */
function buildOutline(root: SnapshotElement): {
  outline: Document;
  leavesByNode: Map<Node, SnapshotLeaf>;
} {
  const outline = document.implementation.createHTMLDocument();
  const leavesByNode = new Map<Node, SnapshotLeaf>();

  function appendChildren(target: Element, { children }: SnapshotElement): void {
    for (const child of children) {
      if (child.kind !== 'element') {
        if (!hasVisibleText(child)) continue;
        leavesByNode.set(target.appendChild(outline.createTextNode(child.text)), child);
      } else if (child.isBlock) {
        const block = target.appendChild(outline.createElement(child.tagName));
        for (const name of SCORED_ATTRIBUTE_NAMES) {
          const value = child.source?.getAttribute(name);
          if (value) block.setAttribute(name, value);
        }
        appendChildren(block, child);
      } else {
        const isLink = child.tagName === 'a';
        appendChildren(isLink ? target.appendChild(outline.createElement('a')) : target, child);
      }
    }
  }

  appendChildren(outline.body, root);
  return { outline, leavesByNode };
}

function findArticleLeaves(root: SnapshotElement): SnapshotLeaf[] {
  const { outline, leavesByNode } = buildOutline(root);
  try {
    // Readability retries a result below `charThreshold` by assigning to `innerHTML`, which loses
    // the identity of the text nodes and throws under Trusted Types.
    const options = { charThreshold: 1, keepClasses: true, serializer: (node: Node) => node };
    const content = new Readability(outline, options).parse()?.content;
    return [...leavesByNode].filter(([node]) => content?.contains(node)).map(([, leaf]) => leaf);
  } catch {
    return [];
  }
}

function sumTextLengths(leaves: SnapshotLeaf[]): number {
  return leaves.reduce((total, { text }) => total + text.length, 0);
}

/** Readability drops headings, tables and whole sections that belong to the article's element. */
function restoreContent(element: SnapshotElement, isInsideArticle: boolean): void {
  const { tagName, isKept, isBlock, source, children } = element;
  if (!isKept && (!isInsideArticle || (isBlock && source?.matches(PERIPHERAL_SELECTOR)))) return;
  if (INDIVISIBLE_TAG_PATTERN.test(tagName)) return keepSubtree(element);

  const isArticle = isInsideArticle || tagName === 'article' || tagName === 'main';
  for (const child of children) {
    if (child.kind === 'element') restoreContent(child, isArticle);
    else if (child.kind === 'formula') keepNode(child);
  }
}

/** Marks the page's main content as kept. */
export function keepArticle({ root, leaves }: Snapshot): void {
  const articleLeaves = findArticleLeaves(root);
  const pageLength = sumTextLengths(leaves.filter(hasVisibleText));
  const minLength = Math.max(MIN_ARTICLE_LENGTH, MIN_ARTICLE_FRACTION * pageLength);
  if (sumTextLengths(articleLeaves) < minLength) return keepSubtree(root);
  articleLeaves.forEach(keepNode);
  restoreContent(root, false);
}
