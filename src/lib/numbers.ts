const numberFormat = new Intl.NumberFormat('en', { maximumFractionDigits: 1 });

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Returns `noun`, with an `s` unless `count` is 1. */
export function pluralizeNoun(count: number, noun: string): string {
  return count === 1 ? noun : `${noun}s`;
}

/** `1 capture`, `1,200 captures`. */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${pluralizeNoun(count, noun)}`;
}
