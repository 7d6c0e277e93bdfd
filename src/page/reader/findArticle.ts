import { Readability } from '@mozilla/readability';

import { hasVisibleText, isIndivisible, type SnapshotElement, type SnapshotLeaf } from './snapshot';

const SCORED_ATTRIBUTE_NAMES = ['class', 'id', 'role'];
const PERIPHERAL_TAG_NAMES = ['nav', 'aside', 'footer'];

/** Readability gives a paragraph no more points for length beyond this. */
const MAX_SCORED_LENGTH = 300;

/** Text that is kept or omitted as a whole: a paragraph, a table, or the lines between blocks. */
interface TextRun {
  leaves: SnapshotLeaf[];
  plainText: string;
  linkText: string;
}

function createRun(): TextRun {
  return { leaves: [], plainText: '', linkText: '' };
}

/**
 * Builds the least that Readability needs for scoring: the page's blocks, each with a sample of its
 * text that has the same proportion of links. Readability's time grows with both nodes and text.
 */
function buildOutline(root: SnapshotElement, outline: Document): Map<Node, SnapshotLeaf[]> {
  const leavesByNode = new Map<Node, SnapshotLeaf[]>();
  let run = createRun();

  function flushRun(target: Element): void {
    const { leaves, plainText, linkText } = run;
    if (leaves.length === 0) return;
    const scale = Math.min(1, MAX_SCORED_LENGTH / (plainText.length + linkText.length));
    const createSample = (text: string): Text =>
      outline.createTextNode(text.slice(0, Math.ceil(text.length * scale)));
    if (plainText) leavesByNode.set(target.appendChild(createSample(plainText)), leaves);
    if (linkText) {
      const sample = target
        .appendChild(outline.createElement('a'))
        .appendChild(createSample(linkText));
      if (!plainText) leavesByNode.set(sample, leaves);
    }
    run = createRun();
  }

  function appendBlock(target: Element, element: SnapshotElement): void {
    flushRun(target);
    const block = outline.createElement(element.tagName);
    const isOpaque = isIndivisible(element) || PERIPHERAL_TAG_NAMES.includes(element.tagName);
    readChildren(isOpaque ? null : block, element, false);
    flushRun(block);
    if (!block.hasChildNodes()) return;
    for (const name of SCORED_ATTRIBUTE_NAMES) {
      const value = element.source?.getAttribute(name);
      if (value) block.setAttribute(name, value);
    }
    target.appendChild(block);
  }

  /** With a null `target`, nested blocks become part of the current run. */
  function readChildren(
    target: Element | null,
    { children }: SnapshotElement,
    isLink: boolean,
  ): void {
    for (const child of children) {
      if (child.kind === 'element') {
        if (target && child.isBlock) appendBlock(target, child);
        else readChildren(target, child, isLink || child.tagName === 'a');
      } else if (hasVisibleText(child)) {
        run.leaves.push(child);
        if (isLink) run.linkText += child.text;
        else run.plainText += child.text;
      }
    }
  }

  readChildren(outline.body, root, false);
  flushRun(outline.body);
  return leavesByNode;
}

/** Returns the leaves that Readability takes for the page's main content. */
export function findArticleLeaves(root: SnapshotElement): SnapshotLeaf[] {
  // This document has no browsing context, so its elements load nothing and run nothing.
  const outline = document.implementation.createHTMLDocument();
  const leavesByNode = buildOutline(root, outline);
  try {
    // Readability retries a result below `charThreshold` by assigning to `innerHTML`, which loses
    // the identity of the text nodes and throws under Trusted Types.
    const options = { charThreshold: 1, keepClasses: true, serializer: (node: Node): Node => node };
    const content = new Readability(outline, options).parse()?.content;
    return [...leavesByNode].flatMap(([node, leaves]) => (content?.contains(node) ? leaves : []));
  } catch {
    return [];
  }
}
