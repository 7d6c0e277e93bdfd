import type { PDFPageProxy } from 'pdfjs-dist';

import { positionElement } from './pageCanvas';

/** How far a finger may miss a link, in CSS pixels on screen. */
const HIT_SLOP = 4;

/** The fields that pdf.js gives both link annotations and outline entries. */
export interface LinkTarget {
  dest?: string | unknown[] | null;
  url?: string | null;
  /** As written in the file. pdf.js omits `url` for a scheme that it does not know. */
  unsafeUrl?: string;
}

export async function createLinkElements(
  page: PDFPageProxy,
  onActivate: (target: LinkTarget) => void,
): Promise<HTMLElement[]> {
  const viewport = page.getViewport({ scale: 1 });
  const annotations = await page.getAnnotations();
  const links = annotations.filter(
    (link) => link.subtype === 'Link' && (link.dest || link.unsafeUrl),
  );
  return links.map((link) => {
    const [x1, y1] = viewport.convertToViewportPoint(link.rect[0], link.rect[1]);
    const [x2, y2] = viewport.convertToViewportPoint(link.rect[2], link.rect[3]);
    const element = document.createElement('a');
    element.setAttribute('role', 'link');
    element.ariaLabel = link.overlaidText || link.unsafeUrl || 'Link within this PDF';
    element.addEventListener('click', () => onActivate(link));
    positionElement(element, {
      left: Math.min(x1, x2) / viewport.width,
      top: Math.min(y1, y2) / viewport.height,
      width: Math.abs(x2 - x1) / viewport.width,
      height: Math.abs(y2 - y1) / viewport.height,
    });
    return element;
  });
}

function findNearestLink(
  container: HTMLElement,
  { clientX, clientY }: MouseEvent,
): HTMLElement | null {
  let nearestLink: HTMLElement | null = null;
  let nearestDistance = HIT_SLOP / visualViewport!.scale;
  for (const link of container.querySelectorAll('a')) {
    const { left, top, right, bottom } = link.getBoundingClientRect();
    const distance = Math.max(left - clientX, clientX - right, top - clientY, clientY - bottom);
    if (distance > nearestDistance) continue;
    nearestLink = link;
    nearestDistance = distance;
  }
  return nearestLink;
}

/** Links ignore the pointer, so that their text can be selected. This forwards taps to them. */
export function forwardLinkTaps(container: HTMLElement): void {
  let hadSelection = false;
  let tappedLink: HTMLElement | null = null;
  const hasSelection = (): boolean => getSelection()?.isCollapsed === false;

  container.addEventListener('pointerdown', () => {
    hadSelection = hasSelection();
  });
  addEventListener(
    'pointerup',
    (event) => {
      tappedLink = hadSelection || hasSelection() ? null : findNearestLink(container, event);
      // A link inside a highlight opens instead of the highlight's capture.
      if (tappedLink) event.stopImmediatePropagation();
    },
    true,
  );
  container.addEventListener('click', () => {
    const link = tappedLink;
    tappedLink = null;
    link?.click();
  });
}
