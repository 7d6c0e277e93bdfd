import type { Random } from './random';

export interface Language {
  /** Ordered by frequency: real words first, then invented ones. */
  words: string[];
  wordSeparator: string;
  fullStop: string;
}

interface LanguageDefinition extends Omit<Language, 'words'> {
  commonWords: string;
  syllables: string[];
  syllableCounts: [min: number, max: number];
  inventedWordCount: number;
  /** Percentage of the sources that are in this language. */
  share: number;
}

function combineSyllables(onsets: string, rhymes: string): string[] {
  return onsets.split(' ').flatMap((onset) => rhymes.split(' ').map((rhyme) => onset + rhyme));
}

const DEFINITIONS: LanguageDefinition[] = [
  {
    commonWords: `the of and to in a that is for with as on by was are from this policy carbon tax
      energy water study data rate price market report effect cost emissions households revenue
      evidence model regional annual estimate percent sector public growth survey baseline supply
      demand between increase lower higher than measured results analysis committee regulation
      patent filing transport industry investment income sample significant however although
      reservoir groundwater tariff subsidy compliance exemption dividend elasticity agency’s
      CO₂ 2019 2024 12% “net” long-term résumé`,
    syllables: combineSyllables(
      'b c d f g h j k l m n p qu r s t v w z br ch cl gr pr sh st th tr',
      'a e i o u y al an ar ea en er es ex ic in io is on or ou um',
    ),
    syllableCounts: [2, 3],
    inventedWordCount: 40_000,
    wordSeparator: ' ',
    fullStop: '. ',
    share: 72,
  },
  {
    commonWords: `de la le et les des à une été économie énergie société données marché région
      coût ménages étude fiscalité œuvre l’État Straße Größe für über Maßnahme`,
    syllables: combineSyllables('b c d f g l m n p r s t v sch', 'a é è e i ô u ü ä eau on ier'),
    syllableCounts: [2, 4],
    inventedWordCount: 8000,
    wordSeparator: ' ',
    fullStop: '. ',
    share: 10,
  },
  {
    commonWords: '的 是 在 和 政策 能源 碳税 方案 研究 数据 市场 排放 水 価格 について ガス',
    syllables: Array.from({ length: 3000 }, (_item, index) =>
      String.fromCharCode(0x4e00 + index * 6),
    ),
    syllableCounts: [1, 3],
    inventedWordCount: 12_000,
    wordSeparator: '',
    fullStop: '。',
    share: 10,
  },
  {
    commonWords: 'и в не на что для налог энергия рынок данные отчёт новый район цена вода',
    syllables: combineSyllables('б в г д з к л м н п р с т ст пр', 'а е и о у ы я ов ен ий'),
    syllableCounts: [2, 4],
    inventedWordCount: 6000,
    wordSeparator: ' ',
    fullStop: '. ',
    share: 4,
  },
  {
    commonWords: 'في من على إلى الطاقة المياه سياسة ضريبة الكربون دراسة السوق تقرير',
    syllables: combineSyllables('ب ت ج ح د ر س ع ف ق ك ل م ن', 'ا و ي ر ل م'),
    syllableCounts: [2, 3],
    inventedWordCount: 6000,
    wordSeparator: ' ',
    fullStop: '. ',
    share: 4,
  },
];

function createLanguage(random: Random, definition: LanguageDefinition): Language {
  const { commonWords, syllables, syllableCounts, wordSeparator, fullStop } = definition;
  const inventedWords = Array.from({ length: definition.inventedWordCount }, () => {
    const length = random.nextInteger(...syllableCounts);
    return Array.from({ length }, () => random.pickUniform(syllables)).join('');
  });
  return { words: [...commonWords.split(/\s+/), ...inventedWords], wordSeparator, fullStop };
}

/** Returns 100 entries, in which each language is repeated according to its share. */
export function createLanguages(random: Random): Language[] {
  return DEFINITIONS.flatMap((definition) =>
    new Array<Language>(definition.share).fill(createLanguage(random, definition)),
  );
}

export function createPhrase(random: Random, language: Language, wordCount: number): string {
  const words = Array.from({ length: wordCount }, () => random.pickByRank(language.words));
  const phrase = words.join(language.wordSeparator);
  return phrase.charAt(0).toUpperCase() + phrase.slice(1);
}

/** Returns sentences and paragraphs, cut to at most `length` code units. */
export function createProse(random: Random, language: Language, length: number): string {
  let prose = '';
  while (prose.length < length) {
    const sentence = createPhrase(random, language, random.nextInteger(6, 28)) + language.fullStop;
    prose += random.nextBoolean(0.1) ? `${sentence.trimEnd()}\n\n` : sentence;
  }
  return prose.slice(0, length).trimEnd();
}
