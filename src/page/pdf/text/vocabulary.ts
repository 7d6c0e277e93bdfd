import type { PageText } from './pageLayout';

const WORD_PATTERN = /[\p{L}\p{M}]+(?:[-‐][\p{L}\p{M}]+)*/gu;
const BROKEN_WORD_PATTERN = /\p{L}[-‐]$/u;

/** Automatic hyphenation ends more of the wrapped lines with a hyphen than this. */
const MAX_UNHYPHENATED_RATE = 0.03;

/** Lists the lower-case words of `text`, each as its hyphen-separated parts. */
export function listWords(text: string): string[][] {
  return (text.toLowerCase().match(WORD_PATTERN) ?? []).map((word) => word.split(/[-‐]/));
}

/** How a document spells its words where no line break interrupts them. */
export class Vocabulary {
  /** Counts single words, and pairs such as `low-cost`. */
  private readonly counts = new Map<string, number>();
  /** Words from inside a line, which cannot be halves of a broken word. */
  private readonly innerWords = new Set<string>();
  private wrapCount = 0;
  /** The words around each line-end hyphen, joined without it. */
  private readonly brokenWords: string[] = [];

  addPage({ lines }: PageText): void {
    let startsWithFragment = false;
    lines.forEach(({ text }, index) => {
      const isWrapped = lines.at(index + 1)?.breakBefore === ' ';
      const endsWithFragment = BROKEN_WORD_PATTERN.test(text);
      if (isWrapped) this.wrapCount++;
      const words = listWords(text);
      if (isWrapped && endsWithFragment) {
        const nextWords = listWords(lines[index + 1].text);
        this.brokenWords.push([words.flat().at(-1), nextWords.flat().at(0)].join(''));
      }

      for (const word of words.flat().slice(1, -1)) this.innerWords.add(word);
      if (startsWithFragment) words.at(0)?.shift();
      if (endsWithFragment) words.at(-1)?.pop();
      for (const parts of words) this.addWord(parts);
      startsWithFragment = endsWithFragment;
    });
  }

  getCount(spelling: string): number {
    return this.counts.get(spelling) ?? 0;
  }

  hasWholeWord(word: string): boolean {
    return this.innerWords.has(word);
  }

  /** False for a document that breaks lines only at spaces and at hyphens that the author typed. */
  usesHyphenation(): boolean {
    return (
      this.brokenWords.length >= MAX_UNHYPHENATED_RATE * this.wrapCount ||
      this.brokenWords.some((word) => this.hasWholeWord(word))
    );
  }

  private addWord(parts: string[]): void {
    const pairs = parts.slice(1).map((part, index) => `${parts[index]}-${part}`);
    for (const spelling of [...parts, ...pairs]) {
      this.counts.set(spelling, this.getCount(spelling) + 1);
    }
  }
}
