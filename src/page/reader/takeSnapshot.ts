import { isElement, isText, listFlatChildren } from '../selection/flatTree';
import { FORMULA_SELECTOR } from '../selection/formulas';
import { isCollapsedDetail, isTextHidden } from '../selection/visibility';
import { isSpacedFrom, readFormatting } from './elementFormatting';
import { isElementOmitted } from './omittedElements';
import type { Snapshot, SnapshotElement, SnapshotLeaf } from './snapshot';

/** About ten times the size of the longest encyclopaedia articles. */
const MAX_ELEMENT_COUNT = 250_000;

const SKIPPED_TAG_NAMES = new Set(
  'input link meta noscript script select style template textarea'.split(' '),
);

/** An element of the page and its computed style. */
interface StyledElement {
  source: Element;
  style: CSSStyleDeclaration;
  /** Read once, for the first of the element's text nodes. */
  hasHiddenText?: boolean;
}

/** A line break stays one, because between CJK characters it is not drawn as a space. */
function collapseSpace(whitespace: string): string {
  return whitespace.includes('\n') ? '\n' : ' ';
}

function addElement(
  parent: SnapshotElement | null,
  source: Element | null,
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

/**
 * Reads the page, with its open shadow roots and same-origin frames, and changes nothing in it.
 * Throws if together they have more than `MAX_ELEMENT_COUNT` elements.
 */
export function takeSnapshot(): Snapshot {
  const leaves: SnapshotLeaf[] = [];
  let elementCount = 0;

  function checkElementLimit(tree: Document | ShadowRoot): void {
    elementCount += tree.querySelectorAll('*').length;
    if (elementCount > MAX_ELEMENT_COUNT) {
      throw new Error(
        `The page has at least ${elementCount} elements; the limit is ${MAX_ELEMENT_COUNT}`,
      );
    }
  }

  function addLeaf(
    parent: SnapshotElement | null,
    source: Element,
    kind: SnapshotLeaf['kind'],
    text: string,
  ): void {
    const leaf: SnapshotLeaf = { kind, text, source, parent, isKept: false };
    parent?.children.push(leaf);
    leaves.push(leaf);
  }

  function readText(parent: SnapshotElement, styled: StyledElement, text: string): void {
    const { source, style } = styled;
    const isHidden = /\S/.test(text) && (styled.hasHiddenText ??= isTextHidden(style));
    if (isHidden) addLeaf(parent, source, 'hidden', text);
    else if (!/[\n\t]| {2}/.test(text)) addLeaf(parent, source, 'text', text);
    else if (/^(?:pre|break-spaces)/.test(style.whiteSpace)) addLeaf(parent, source, 'lines', text);
    else addLeaf(parent, source, 'text', text.replace(/[ \t\r\n]{2,}/g, collapseSpace));
  }

  function readChild(parent: SnapshotElement, styled: StyledElement, child: Node): void {
    if (isText(child)) readText(parent, styled, child.data);
    else if (isElement(child)) readElement(parent, child, styled.style);
  }

  function readChildren(parent: SnapshotElement, styled: StyledElement): void {
    const { source } = styled;
    const { shadowRoot, localName } = source;
    if (shadowRoot) checkElementLimit(shadowRoot);
    if (shadowRoot || localName === 'slot' || localName === 'details') {
      for (const child of listFlatChildren(source)) {
        if (isCollapsedDetail(child, source))
          addLeaf(parent, source, 'hidden', child.textContent ?? '');
        else readChild(parent, styled, child);
      }
      return;
    }
    // Following siblings is several times faster than iterating over `childNodes`.
    for (let child = source.firstChild; child; child = child.nextSibling) {
      readChild(parent, styled, child);
    }
  }

  function readBody(parent: SnapshotElement | null, source: Element): SnapshotElement {
    checkElementLimit(source.ownerDocument);
    const element = addElement(parent, source, 'div', true);
    readChildren(element, { source, style: getComputedStyle(source) });
    return element;
  }

  function readFrame(parent: SnapshotElement, frame: HTMLIFrameElement): void {
    const body = frame.contentDocument?.body;
    if (body && !body.isContentEditable && Math.min(frame.clientWidth, frame.clientHeight) > 1) {
      readBody(parent, body);
    }
  }

  function readContainer(
    parent: SnapshotElement,
    styled: StyledElement,
    parentStyle: CSSStyleDeclaration,
  ): void {
    const { source, style } = styled;
    const { isBlock, tagName, innerTagNames } = readFormatting(source, style, parentStyle);
    function addSeparator(
      sibling: Node | null,
      margin: 'marginInlineStart' | 'marginInlineEnd',
    ): void {
      // A leaf without a parent keeps words apart when passages are located, and is not rendered.
      if (isBlock || tagName === 'br') addLeaf(null, source, 'hidden', '\n');
      else if (isSpacedFrom(sibling, style, margin)) addLeaf(parent, source, 'text', ' ');
    }

    addSeparator(source.previousSibling, 'marginInlineStart');
    let element = addElement(parent, source, tagName, isBlock);
    for (const innerTagName of innerTagNames)
      element = addElement(element, null, innerTagName, false);
    readChildren(element, styled);
    addSeparator(source.nextSibling, 'marginInlineEnd');
  }

  function readElement(
    parent: SnapshotElement,
    source: Element,
    parentStyle: CSSStyleDeclaration,
  ): void {
    const { localName } = source;
    if (SKIPPED_TAG_NAMES.has(localName)) return;
    const style = getComputedStyle(source);
    if (localName === 'iframe' || localName === 'frame') {
      if (style.visibility === 'visible') readFrame(parent, source as HTMLIFrameElement);
    } else if (isElementOmitted(source, style)) {
      addLeaf(parent, source, 'hidden', source.textContent);
    } else if (source.matches(FORMULA_SELECTOR)) {
      addLeaf(
        parent,
        source,
        style.visibility === 'visible' ? 'formula' : 'hidden',
        source.textContent,
      );
    } else if (localName === 'img') {
      const description = (source as HTMLImageElement).alt.trim();
      if (description && style.visibility === 'visible')
        addLeaf(parent, source, 'image', description);
    } else {
      readContainer(parent, { source, style }, parentStyle);
    }
  }

  return { root: readBody(null, document.body), leaves };
}
