import { getLineBox, type Box } from '../text/blocks';
import type { Line, LinePart } from '../text/lines';

/** CSS pixels per point before the layer is scaled, which keeps text above any minimum font size. */
export const LAYER_SCALE = 4;

// How far a word space may shrink and grow to fit a run, as multiples of the font size.
const MIN_WORD_SPACING = -0.15;
const MAX_WORD_SPACING = 1;

const PROBE_FONT_SIZE = 100;

export type TextMeasurer = (text: string, font: { fontSize: number; fontFamily: string }) => number;

let textZoom: number | undefined;

/** Android multiplies every font size by the system's text scale, but no other length. */
function measureTextZoom(): number {
  const probe = document.body.appendChild(document.createElement('div'));
  probe.style.cssText = `position:absolute;font:${PROBE_FONT_SIZE}px/1 serif`;
  probe.textContent = 'x';
  const zoom = probe.offsetHeight / PROBE_FONT_SIZE;
  probe.remove();
  return zoom || 1;
}

function formatLength(points: number): string {
  return `${points * LAYER_SCALE}px`;
}

function formatFontSize(points: number): string {
  textZoom ??= measureTextZoom();
  return formatLength(points / textZoom);
}

/** Use one for each page: Chromium keeps every measured string for as long as its canvas lives. */
export function createTextMeasurer(): TextMeasurer {
  const context = document.createElement('canvas').getContext('2d')!;
  return (text, { fontSize, fontFamily }) => {
    context.font = `${formatLength(fontSize)} ${fontFamily}`;
    return context.measureText(text).width / LAYER_SCALE;
  };
}

/** Returns a span that is `width` points wide. A transform would hide its width from hit testing. */
function createSpan(
  text: string,
  naturalWidth: number,
  width: number,
  part: LinePart,
): HTMLSpanElement {
  const { fontSize, fontFamily } = part;
  const span = document.createElement('span');
  span.textContent = text;
  span.style.fontFamily = fontFamily;
  if (part.isRightToLeft && text !== ' ' && naturalWidth > 0) {
    // Browsers apply no letter spacing to a cursive script.
    span.dir = 'rtl';
    span.style.fontSize = formatFontSize((fontSize * width) / naturalWidth);
    return span;
  }
  const spaceCount = text.trim().split(' ').length - 1;
  const slack = width - naturalWidth;
  const wordSpacing = Math.min(
    Math.max(spaceCount && slack / spaceCount, MIN_WORD_SPACING * fontSize),
    MAX_WORD_SPACING * fontSize,
  );
  span.style.fontSize = formatFontSize(fontSize);
  span.style.wordSpacing = formatLength(wordSpacing);
  span.style.letterSpacing = formatLength((slack - spaceCount * wordSpacing) / [...text].length);
  return span;
}

function createSpans(
  { parts, isRightToLeft, left, right }: Line,
  measureText: TextMeasurer,
): HTMLSpanElement[] {
  const spans: HTMLSpanElement[] = [];
  let filledWidth = 0;
  function appendSpan(text: string, endDistance: number, part: LinePart): void {
    const width = Math.max(0, endDistance - filledWidth);
    spans.push(createSpan(text, measureText(text, part), width, part));
    filledWidth += width;
  }
  for (const part of parts) {
    if (part.separator)
      appendSpan(' ', isRightToLeft ? right - part.right : part.left - left, part);
    appendSpan(part.text, isRightToLeft ? right - part.left : part.right - left, part);
  }
  return spans;
}

/** Returns a block that covers `hitArea`, with one span for each part of `line` and each space. */
export function createLineElement(
  line: Line,
  hitArea: Box,
  measureText: TextMeasurer,
): HTMLElement {
  const box = getLineBox(line);
  const padding = [
    box.top - hitArea.top,
    hitArea.right - box.right,
    hitArea.bottom - box.bottom,
    box.left - hitArea.left,
  ];
  const element = document.createElement('div');
  element.dir = line.isRightToLeft ? 'rtl' : 'ltr';
  Object.assign(element.style, {
    left: formatLength(hitArea.left),
    top: formatLength(hitArea.top),
    width: formatLength(box.right - box.left),
    padding: padding.map(formatLength).join(' '),
    fontSize: formatFontSize(line.fontSize),
    lineHeight: String((box.bottom - box.top) / line.fontSize),
  });
  if (line.angle !== 0) {
    // The line's coordinates are in a frame that is rotated about the page's corner.
    element.style.transformOrigin = [-hitArea.left, -hitArea.top].map(formatLength).join(' ');
    element.style.transform = `rotate(${line.angle}deg)`;
  }
  element.append(...createSpans(line, measureText));
  return element;
}
