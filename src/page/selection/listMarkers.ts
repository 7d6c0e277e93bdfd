const ROMAN_NUMERALS = Object.entries({
  m: 1000,
  cm: 900,
  d: 500,
  cd: 400,
  c: 100,
  xc: 90,
  l: 50,
  xl: 40,
  x: 10,
  ix: 9,
  v: 5,
  iv: 4,
  i: 1,
});
const MAX_ROMAN_ORDINAL = 3999;
const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';

function formatRoman(ordinal: number): string {
  const [numeral, value = 0] = ROMAN_NUMERALS.find((entry) => entry[1] <= ordinal) ?? [];
  return numeral ? numeral + formatRoman(ordinal - value) : '';
}

function formatAlphabetic(ordinal: number): string {
  if (ordinal < 1) return '';
  const index = ordinal - 1;
  return formatAlphabetic(Math.floor(index / ALPHABET.length)) + ALPHABET[index % ALPHABET.length];
}

function formatOrdinal(ordinal: number, listStyleType: string): string {
  let text = '';
  if (/roman/.test(listStyleType) && ordinal <= MAX_ROMAN_ORDINAL) text = formatRoman(ordinal);
  if (/alpha|latin/.test(listStyleType)) text = formatAlphabetic(ordinal);
  return (listStyleType.startsWith('upper') ? text.toUpperCase() : text) || String(ordinal);
}

function readIntegerAttribute(element: Element, name: string): number | undefined {
  const value = parseInt(element.getAttribute(name) ?? '', 10);
  return Number.isNaN(value) ? undefined : value;
}

/** Returns a function that gives the marker drawn before a list item, or the empty string. */
export function createListMarkerReader(): (item: Element, listStyleType: string) => string {
  const ordinals = new Map<Element, number>();

  function numberItems(list: Element): void {
    const items = [...list.children].filter(
      (child) => getComputedStyle(child).display === 'list-item',
    );
    const step = list.hasAttribute('reversed') ? -1 : 1;
    let ordinal = readIntegerAttribute(list, 'start') ?? (step < 0 ? items.length : 1);
    for (const item of items) {
      ordinal = readIntegerAttribute(item, 'value') ?? ordinal;
      ordinals.set(item, ordinal);
      ordinal += step;
    }
  }

  return (item, listStyleType) => {
    if (/^(none|disclosure)/.test(listStyleType)) return '';
    if (listStyleType.startsWith('"')) return listStyleType.slice(1, -1).trim();
    if (/^(disc|circle|square)$/.test(listStyleType)) return '•';
    if (!ordinals.has(item) && item.parentElement) numberItems(item.parentElement);
    return `${formatOrdinal(ordinals.get(item) ?? 1, listStyleType)}.`;
  };
}
