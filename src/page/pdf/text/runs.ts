import type { TextContent, TextItem } from 'pdfjs-dist/types/src/display/api';

/**
 * A piece of text in one font. Coordinates are in points, in the page's frame rotated by `angle`, so
 * that text always advances to the right and lines always advance downwards.
 */
export interface TextRun {
  text: string;
  left: number;
  right: number;
  baseline: number;
  fontSize: number;
  /** Whole degrees, clockwise. */
  angle: number;
  /** A CSS font family list. */
  fontFamily: string;
  isRightToLeft: boolean;
  hasSpaceBefore: boolean;
}

/** OCR text follows the skew of its scan. Up to this many degrees, it counts as straight. */
const MAX_SKEW_DEGREES = 3;

/** Ligatures, Arabic presentation forms, and the radicals that some fonts map ideographs to. */
const PRESENTATION_FORM_PATTERN = /[\ufb00-\ufdff\ufe70-\ufefc\u2f00-\u2fd5]+/g;

/** Radicals without a normal form. Each shares its glyph with the ideograph at the same index. */
const RADICALS = '⺟⺠⻁⻄⻅⻆⻉⻋⻑⻓⻔⻘⻙⻚⻛⻜⻝⻢⻣⻤⻥⻦⻧⻨⻩⻫⻬⻭⻮⻯⻰⻲⻳';
const RADICAL_IDEOGRAPHS = '母民虎西见角贝车長长门青韦页风飞食马骨鬼鱼鸟卤麦黄斉齐歯齿竜龙亀龟';

const COMBINING_ACCENTS: Record<string, string> = {
  '`': '\u0300',
  '´': '\u0301',
  ˆ: '\u0302',
  '˜': '\u0303',
  '¯': '\u0304',
  '˘': '\u0306',
  '˙': '\u0307',
  '¨': '\u0308',
  '˚': '\u030a',
  '˝': '\u030b',
  ˇ: '\u030c',
  '¸': '\u0327',
};

function normalizeGlyphs(text: string): string {
  return text
    .replace(PRESENTATION_FORM_PATTERN, (forms) => forms.normalize('NFKC'))
    .replace(
      /[\u2e9f-\u2ef3]/g,
      (radical) => RADICAL_IDEOGRAPHS[RADICALS.indexOf(radical)] ?? radical,
    )
    .replace(/\s+/g, ' ')
    .replace(/[\p{Cc}\u00ad]/gu, '');
}

function createRun(item: TextItem, content: TextContent, pageTransform: number[]): TextRun {
  const [a, b, c, d, offsetX, offsetY] = pageTransform;
  const transformVector = (x: number, y: number): number[] => [a * x + c * y, b * x + d * y];
  const [advanceX, advanceY] = transformVector(item.transform[0], item.transform[1]);
  const [x, y] = transformVector(item.transform[4], item.transform[5]);
  const fontSize = Math.hypot(...transformVector(item.transform[2], item.transform[3]));
  const { vertical: isVertical, fontFamily } = content.styles[item.fontName];

  const degrees = (Math.atan2(advanceY, advanceX) * 180) / Math.PI + (isVertical ? 90 : 0) + 360;
  const rightAngle = Math.round(degrees / 90) * 90;
  const isStraight = Math.abs(degrees - rightAngle) <= MAX_SKEW_DEGREES;
  const angle = (isStraight ? rightAngle : Math.round(degrees)) % 360;
  const cosine = Math.cos((angle * Math.PI) / 180);
  const sine = Math.sin((angle * Math.PI) / 180);
  const left = (x + offsetX) * cosine + (y + offsetY) * sine;
  // The origin of vertical text is on the centre line of its glyphs.
  const baselineOffset = isVertical ? 0.35 * fontSize : 0;

  return {
    text: normalizeGlyphs(item.str),
    left,
    right: left + Math.abs(isVertical ? item.height : item.width) * Math.hypot(a, b),
    baseline: (y + offsetY) * cosine - (x + offsetX) * sine + baselineOffset,
    fontSize,
    angle,
    fontFamily: `"${item.fontName}", ${fontFamily}`,
    isRightToLeft: item.dir === 'rtl',
    hasSpaceBefore: false,
  };
}

/** Some writers simulate bold type by printing the text again, slightly offset. */
function isOverprint(previous: TextRun, run: TextRun): boolean {
  const distance = Math.hypot(run.left - previous.left, run.baseline - previous.baseline);
  return run.text === previous.text && distance < 0.1 * run.fontSize;
}

/** TeX prints an accent as a glyph of its own, then steps back to print the letter beneath it. */
function moveAccent(previous: TextRun, run: TextRun): void {
  const accent = COMBINING_ACCENTS[previous.text.slice(-1)];
  const overlap = (previous.right - run.left) / run.fontSize;
  if (!accent || overlap < 0.15 || overlap > 1 || !/^[a-zı]/i.test(run.text)) return;
  run.text = (run.text[0].replace('ı', 'i') + accent).normalize('NFC') + run.text.slice(1);
  run.hasSpaceBefore =
    previous.text.length > 1 ? / .$/.test(previous.text) : previous.hasSpaceBefore;
  previous.text = previous.text.slice(0, -1).trimEnd();
  previous.right = run.left;
}

/** Moves a drop capital up to the line whose first letter it is. */
function alignDropCapital(previous: TextRun, run: TextRun): void {
  const drop = previous.baseline - run.baseline;
  const isDropCapital =
    previous.fontSize > 1.8 * run.fontSize &&
    drop > 0.8 * run.fontSize &&
    drop < previous.fontSize &&
    Math.abs(run.left - previous.right) < run.fontSize &&
    /^\p{Lu}$/u.test(previous.text);
  if (!isDropCapital) return;
  Object.assign(previous, { baseline: run.baseline, fontSize: run.fontSize, right: run.left });
}

/** Returns the non-blank, trimmed runs in content order. `pageTransform` is the viewport's matrix. */
export function createRuns(content: TextContent, pageTransform: number[]): TextRun[] {
  const runs: TextRun[] = [];
  let hasPendingSpace = false;
  for (const item of content.items) {
    if (!('str' in item) || item.str === '') continue;
    const run = createRun(item, content, pageTransform);
    run.hasSpaceBefore = hasPendingSpace || run.text.startsWith(' ');
    hasPendingSpace = run.text.endsWith(' ');
    run.text = run.text.trim();
    if (run.text === '' || !(run.fontSize > 0)) continue;

    const previous = runs.at(-1);
    if (previous) {
      if (isOverprint(previous, run)) continue;
      moveAccent(previous, run);
      alignDropCapital(previous, run);
    }
    runs.push(run);
  }
  return runs.filter(({ text }) => text !== '');
}
