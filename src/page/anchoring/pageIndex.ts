// Caches the index of this page. Nothing is observed or retained while the index is not in use.
import { buildDomIndex, type DomIndex } from './domIndex';
import { getRangeSpan } from './domRanges';
import type { TextSpan } from './textIndex';

/** How long an index without subscribers is kept for the next capture or search. */
const RELEASE_DELAY_MS = 10_000;

const listeners = new Set<() => void>();
const awaitedElementNames = new Set<string>();
let cachedIndex: Promise<DomIndex> | null = null;
let observation: { observer: MutationObserver; controller: AbortController } | null = null;
let releaseTimer: ReturnType<typeof setTimeout> | undefined;

function releaseIfUnused(): void {
  if (listeners.size > 0) return;
  observation?.observer.disconnect();
  observation?.controller.abort();
  observation = null;
  cachedIndex = null;
}

function invalidateIndex(): void {
  cachedIndex = null;
  releaseIfUnused();
  for (const listener of listeners) listener();
}

function handleLoad({ target }: Event): void {
  if ((target as HTMLIFrameElement).contentDocument) invalidateIndex();
}

function observeRoot(root: Node): void {
  if (!observation) return;
  observation.observer.observe(root, { childList: true, characterData: true, subtree: true });
  // A frame that finishes loading causes no mutation in its parent.
  root.addEventListener('load', handleLoad, {
    capture: true,
    signal: observation.controller.signal,
  });
}

/** A custom element attaches its shadow root when it is defined, which causes no mutation. */
function observeDefinitions(root: Node): void {
  for (const { localName } of (root as ParentNode).querySelectorAll(':not(:defined,[is])')) {
    if (awaitedElementNames.has(localName)) continue;
    awaitedElementNames.add(localName);
    void customElements.whenDefined(localName).then(invalidateIndex);
  }
}

async function buildPageIndex(): Promise<DomIndex> {
  observation ??= {
    observer: new MutationObserver(invalidateIndex),
    controller: new AbortController(),
  };
  observeRoot(document);
  const index = await buildDomIndex(document.body ?? document);
  index.innerRoots.forEach(observeRoot);
  [document, ...index.innerRoots].forEach(observeDefinitions);
  return index;
}

/** Returns the index of the page, which is rebuilt only after the page's text has changed. */
export function getPageIndex(): Promise<DomIndex> {
  if (observation?.observer.takeRecords().length) invalidateIndex();
  clearTimeout(releaseTimer);
  releaseTimer = setTimeout(releaseIfUnused, RELEASE_DELAY_MS);
  cachedIndex ??= buildPageIndex();
  return cachedIndex;
}

/** Returns the page's index and the span of `range` in it, or null if it covers no indexed text. */
export async function indexRange(
  range: Range,
): Promise<{ index: DomIndex; span: TextSpan } | null> {
  // The range of a selection changes with the selection, also while the page is being indexed.
  const frozenRange = range.cloneRange();
  const root = range.startContainer.getRootNode();
  let index = await getPageIndex();
  // A shadow root can be attached unobserved.
  if (root !== document && !index.innerRoots.includes(root)) {
    invalidateIndex();
    index = await getPageIndex();
  }
  const span = getRangeSpan(index, frozenRange);
  return span && { index, span };
}

/** Calls `listener` when an index from `getPageIndex` becomes stale. Returns the unsubscriber. */
export function subscribeToPageText(listener: () => void): () => void {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    releaseIfUnused();
  };
}
