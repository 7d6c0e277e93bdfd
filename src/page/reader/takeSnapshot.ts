import { isElement, isText, listFlatChildren } from '../selection/flatTree';
import { FORMULA_SELECTOR } from '../selection/formulas';
import { isCollapsedDetail, isSubtreeHidden, isTextHidden } from '../selection/visibility';
import { HTML_TAG_NAMES } from './sanitizeCopy';
import type { Snapshot, SnapshotElement, SnapshotLeaf } from './snapshot';

const SKIPPED_TAG_NAMES = new Set(
  'input link meta noscript script select style template textarea'.split(' '),
);

/** The browser draws these as blocks, so they become plain spans when a page draws them inline. */
const BLOCK_TAG_PATTERN = /^(?:div|p|section|aside|header|footer|h[1-6])$/;

/** Chooses the tag that gives `element` the same meaning without the page's style sheets. */
function getTagName({ localName }: Element, style: CSSStyleDeclaration, isBlock: boolean): string {
  const isInlinedBlock =
    !isBlock && BLOCK_TAG_PATTERN.test(localName) && style.display === 'inline';
  if (localName !== 'span' && HTML_TAG_NAMES.has(localName) && !isInlinedBlock) return localName;
  if (isBlock) return 'div';
  const { verticalAlign } = style;
  if (verticalAlign === 'super') return 'sup';
  if (verticalAlign === 'sub') return 'sub';
  return style.textDecorationLine.includes('line-through') ? 's' : 'span';
}

/** A rich text editor holds what the user typed, like a form field. */
function isEditor(element: Element): boolean {
  return element.hasAttribute('contenteditable') && (element as HTMLElement).isContentEditable;
}

function isDropCap(element: Element, style: CSSStyleDeclaration): boolean {
  return element.localName === 'span' && style.float !== 'none' && element.textContent.length <= 2;
}

/** A line break stays one, because between CJK characters it is not drawn as a space. */
function collapseSpace(whitespace: string): string {
  return whitespace.includes('\n') ? '\n' : ' ';
}

function createElement(
  parent: SnapshotElement | null,
  source: Element,
  tagName: string,
  isBlock: boolean,
): SnapshotElement {
  const element: SnapshotElement = {
    kind: 'element',
    tagName,
    isBlock,
    source,
    children: [],
    parent,
    isKept: false,
  };
  parent?.children.push(element);
  return element;
}

/** Reads the page, with its open shadow roots and same-origin frames, and changes nothing in it. */
export function takeSnapshot(): Snapshot {
  const leaves: SnapshotLeaf[] = [];

  function addLeaf(
    parent: SnapshotElement,
    source: Element,
    kind: SnapshotLeaf['kind'],
    text: string,
  ): void {
    const leaf: SnapshotLeaf = { kind, text, source, parent, isKept: false };
    parent.children.push(leaf);
    leaves.push(leaf);
  }

  /** Keeps the words of adjacent blocks apart in `leaves`. It is not part of the tree. */
  function addWordBreak(source: Element): void {
    leaves.push({ kind: 'hidden', text: '\n', source, parent: null, isKept: false });
  }

  function readText(
    parent: SnapshotElement,
    source: Element,
    style: CSSStyleDeclaration,
    text: string,
  ): void {
    if (/\S/.test(text) && isTextHidden(style)) addLeaf(parent, source, 'hidden', text);
    else if (!/[\n\t]| {2}/.test(text)) addLeaf(parent, source, 'text', text);
    else if (/^(?:pre|break-spaces)/.test(style.whiteSpace)) addLeaf(parent, source, 'lines', text);
    else addLeaf(parent, source, 'text', text.replace(/[ \t\r\n]+/g, collapseSpace));
  }

  function readChildren(
    parent: SnapshotElement,
    source: Element,
    style: CSSStyleDeclaration,
  ): void {
    for (const child of listFlatChildren(source)) {
      if (isCollapsedDetail(child, source))
        addLeaf(parent, source, 'hidden', child.textContent ?? '');
      else if (isText(child)) readText(parent, source, style, child.data);
      else if (isElement(child)) readElement(parent, child);
    }
  }

  function readDocument(parent: SnapshotElement | null, { body }: Document): SnapshotElement {
    const element = createElement(parent, body, 'div', true);
    readChildren(element, body, getComputedStyle(body));
    return element;
  }

  function readFrame(
    parent: SnapshotElement,
    frame: HTMLIFrameElement,
    style: CSSStyleDeclaration,
  ): void {
    const isVisible =
      frame.offsetWidth > 1 && frame.offsetHeight > 1 && style.visibility === 'visible';
    const body = frame.contentDocument?.body;
    if (isVisible && body && !body.isContentEditable) readDocument(parent, body.ownerDocument);
  }

  function readElement(parent: SnapshotElement, source: Element): void {
    const { localName } = source;
    if (SKIPPED_TAG_NAMES.has(localName)) return;
    const style = getComputedStyle(source);
    if (localName === 'iframe' || localName === 'frame') {
      readFrame(parent, source as HTMLIFrameElement, style);
    } else if (isEditor(source) || (localName !== 'rt' && isSubtreeHidden(source, style))) {
      addLeaf(parent, source, 'hidden', source.textContent);
    } else if (source.matches(FORMULA_SELECTOR)) {
      addLeaf(parent, source, 'formula', source.textContent);
    } else if (localName === 'img') {
      const description = (source as HTMLImageElement).alt.trim();
      if (description) addLeaf(parent, source, 'image', description);
    } else {
      const isBlock = !/^(?:inline|contents|ruby)/.test(style.display) && !isDropCap(source, style);
      const element = createElement(parent, source, getTagName(source, style, isBlock), isBlock);
      const separatesWords = isBlock || localName === 'br';
      if (separatesWords) addWordBreak(source);
      readChildren(element, source, style);
      if (separatesWords) addWordBreak(source);
    }
  }

  return { root: readDocument(null, document), leaves };
}
