const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];

const MIN_YEAR = 1000;
const MAX_YEAR = 2999;

/** `20190422`, and a PDF date such as `D:20190422103000Z`. */
const COMPACT_DATE_PATTERN = /^(?:d:(\d{4})(\d\d)?(\d\d)?.*|(\d{4})(\d\d)(\d\d)(?:t.*)?)$/;
const TIME_PATTERN =
  /(?:t|\bat\s|\b)\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)?\s?(?:[ap]\.?m\.?)?\s?(?:z|utc|[a-z]{2,3}t\b)?(?:[+-]\d\d(?::?\d\d)?)?/;
const IGNORED_WORD_PATTERN =
  /^(?:st|nd|rd|th|of|the|spring|summer|autumn|fall|winter|(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|[年月日년월일])$/;

/** Year, month and day, of which the last one or two may be absent. */
type DateParts = number[];

function findMonthNumber(word: string): number {
  return word.length < 3 ? 0 : MONTH_NAMES.findIndex((name) => name.startsWith(word)) + 1;
}

function isValidDate([year = 0, month = 1, day = 1, ...excess]: DateParts): boolean {
  const date = new Date(Date.UTC(year, month - 1, day));
  const isCalendarDay = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return excess.length === 0 && year >= MIN_YEAR && year <= MAX_YEAR && isCalendarDay;
}

function formatDateParts(parts: DateParts): string {
  return parts.map((part) => String(part).padStart(2, '0')).join('-');
}

function listCandidateParts(text: string): DateParts[] {
  const compactParts = COMPACT_DATE_PATTERN.exec(text)?.slice(1).filter(Boolean);
  if (compactParts) return [compactParts.map(Number)];

  const dateText = text.replace(TIME_PATTERN, ' ');
  const numerals: string[] = dateText.match(/\d+/g) ?? [];
  const words = (dateText.match(/\p{L}+/gu) ?? []).filter(
    (word) => !IGNORED_WORD_PATTERN.test(word),
  );
  const yearIndex = numerals.findIndex((numeral) => numeral.length === 4);
  if (yearIndex < 0 || words.length > 1) return [];

  const year = Number(numerals[yearIndex]);
  const numbers = numerals.filter((_, index) => index !== yearIndex).map(Number);
  if (words.length > 0) return [[year, ...words.map(findMonthNumber), ...numbers]];

  const monthFirst = [year, ...numbers];
  const dayFirst = [year, ...[...numbers].reverse()];
  if (yearIndex === 0) return [monthFirst];
  // No country writes the month first in a date with full stops.
  return /^\d+\./.test(dateText) ? [dayFirst] : [dayFirst, monthFirst];
}

function listInterpretations(text: string): string[] {
  const candidates = listCandidateParts(text.normalize('NFKC').trim().toLowerCase());
  return [...new Set(candidates.filter(isValidDate).map(formatDateParts))];
}

/** True for a date such as `04/05/2019`, in which either number can be the month. */
export function isAmbiguousDate(text: string): boolean {
  return listInterpretations(text).length > 1;
}

/**
 * Returns `text` as `YYYY`, `YYYY-MM` or `YYYY-MM-DD`, or the empty string when it is not a date.
 * An ambiguous date gives only its year. The day is as written: no time zone is applied.
 */
export function parseDate(text: string): string {
  const [date = '', alternative] = listInterpretations(text);
  return alternative ? getYear(date) : date;
}

/** `date` is a result of `parseDate`. */
export function getYear(date: string): string {
  return date.slice(0, 4);
}
