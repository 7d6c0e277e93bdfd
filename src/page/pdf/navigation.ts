import type { PDFDocumentProxy } from 'pdfjs-dist';
import type { RefProxy } from 'pdfjs-dist/types/src/display/api';

import { MAX_OUTLINE_ENTRY_COUNT, MAX_OUTLINE_TITLE_LENGTH } from '../../protocol/pdfConstants';
import type { OutlineEntry } from '../../protocol/pdfViewer';
import { truncateText } from '../../protocol/truncateText';
import { postPdfMessage } from './appBridge';
import type { LinkTarget } from './view/links';
import type { PageList } from './view/pageList';

/** Keeps each message below `MAX_MESSAGE_LENGTH`. */
const OUTLINE_BATCH_SIZE = 400;
const MAX_PAGE_FRACTION = 0.99;

/** A page, a kind of fit, and that kind's coordinates. */
type Destination = [RefProxy | number, { name: string }, ...(number | null)[]];

interface OutlineNode extends LinkTarget {
  title: string;
  items: OutlineNode[];
}

export interface OutlineItem extends OutlineEntry {
  target: LinkTarget;
}

/** Rejects when `target` leads to no page of the document. */
async function resolveDestination(
  pdf: PDFDocumentProxy,
  { dest }: LinkTarget,
): Promise<{ pageNumber: number; destination: Destination }> {
  const destination = (
    typeof dest === 'string' ? await pdf.getDestination(dest) : dest
  ) as Destination | null;
  if (!destination) throw new Error(`Destination ${dest} does not exist`);
  const [page] = destination;
  const pageIndex = typeof page === 'number' ? page : await pdf.getPageIndex(page);
  return { pageNumber: pageIndex + 1, destination };
}

async function resolvePosition(pdf: PDFDocumentProxy, target: LinkTarget): Promise<number> {
  const { pageNumber, destination } = await resolveDestination(pdf, target);
  const [, { name }, first, second, , fourth] = destination;
  const top = { XYZ: second, FitH: first, FitBH: first, FitR: fourth }[name];
  const viewport = (await pdf.getPage(pageNumber)).getViewport({ scale: 1 });
  if (typeof top !== 'number' || viewport.rotation !== 0) return pageNumber;
  const fraction = viewport.convertToViewportPoint(0, top)[1] / viewport.height;
  return pageNumber + Math.min(Math.max(fraction, 0), MAX_PAGE_FRACTION);
}

/** Scrolls to a target within the document, and leaves any other to the app. */
export async function followLink(
  pdf: PDFDocumentProxy,
  pageList: PageList,
  target: LinkTarget,
): Promise<void> {
  const url = target.url ?? target.unsafeUrl;
  if (url) return postPdfMessage({ kind: 'pdfLink', url });
  const position = await resolvePosition(pdf, target).catch(() => null);
  if (position) await pageList.goToPosition(position);
}

/** Returns the outline in display order, or nothing when it is absent or damaged. */
export async function loadOutline(pdf: PDFDocumentProxy): Promise<OutlineItem[]> {
  const rootNodes: OutlineNode[] = (await pdf.getOutline().catch(() => null)) ?? [];
  const stack = rootNodes.map((node) => ({ node, depth: 0 })).reverse();
  const items: OutlineItem[] = [];
  while (stack.length > 0 && items.length < MAX_OUTLINE_ENTRY_COUNT) {
    const { node, depth } = stack.pop()!;
    const title = truncateText(
      node.title.replace(/[\s\p{Cc}]+/gu, ' ').trim(),
      MAX_OUTLINE_TITLE_LENGTH,
    );
    if (title) items.push({ title, depth, pageLabel: null, target: node });
    for (const child of [...node.items].reverse()) stack.push({ node: child, depth: depth + 1 });
  }
  return items;
}

export async function addPageLabels(
  pdf: PDFDocumentProxy,
  items: OutlineItem[],
  labels: string[],
): Promise<void> {
  for (const item of items) {
    const resolved = await resolveDestination(pdf, item.target).catch(() => null);
    item.pageLabel = (resolved && labels[resolved.pageNumber - 1]) ?? null;
  }
}

export function postOutline(items: OutlineItem[]): void {
  for (let startIndex = 0; startIndex < items.length; startIndex += OUTLINE_BATCH_SIZE) {
    const entries = items
      .slice(startIndex, startIndex + OUTLINE_BATCH_SIZE)
      .map(({ title, depth, pageLabel }) => ({ title, depth, pageLabel }));
    postPdfMessage({ kind: 'pdfOutline', startIndex, entries });
  }
}
