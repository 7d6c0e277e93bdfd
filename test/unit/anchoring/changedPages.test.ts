import {
  AFTER,
  BEFORE,
  CONCLUSION,
  expectMatch,
  INTRODUCTION,
  joinSentences,
  QUOTE,
  UNRELATED,
} from './support';

const MARKED_QUOTE = `⟦${QUOTE}⟧`;
const ORIGINAL = joinSentences(INTRODUCTION, BEFORE, MARKED_QUOTE, AFTER, CONCLUSION);

describe('a quote is unchanged', () => {
  test.each([
    ['on the same page', [INTRODUCTION, BEFORE, MARKED_QUOTE, AFTER, CONCLUSION]],
    ['after sections are reordered', [CONCLUSION, BEFORE, MARKED_QUOTE, AFTER, INTRODUCTION]],
    ['after the text before it is rewritten', [UNRELATED[0], MARKED_QUOTE, AFTER]],
    ['after the text after it is rewritten', [BEFORE, MARKED_QUOTE, UNRELATED[0]]],
    ['after both neighbours are rewritten', [UNRELATED[0], MARKED_QUOTE, UNRELATED[1]]],
    [
      'after text is inserted on both sides',
      [BEFORE, UNRELATED[0], MARKED_QUOTE, INTRODUCTION, AFTER],
    ],
    ['after it moves', [INTRODUCTION, BEFORE, AFTER, CONCLUSION, MARKED_QUOTE]],
    ['after it swaps with its neighbour', [BEFORE, AFTER, MARKED_QUOTE, CONCLUSION]],
    ['after a summary repeats it', [QUOTE, INTRODUCTION, BEFORE, MARKED_QUOTE, UNRELATED[0]]],
    ['when it is all that remains', [MARKED_QUOTE]],
  ])('%s', (_name, sentences) => expectMatch(ORIGINAL, joinSentences(...sentences), 'unchanged'));
});

describe('a quote is changed', () => {
  test.each([
    ['a replaced word', QUOTE.replace('cut', 'lowered')],
    ['a new first word', QUOTE.replace('The', 'This')],
    ['a rewritten start', QUOTE.replace('The levy', 'Our new harbour charge')],
    ['a rewritten end', QUOTE.replace('of its introduction.', 'after it came into force.')],
    ['a removed end', QUOTE.replace(' of its introduction', '')],
    ['an inserted sentence', QUOTE.replace('within', `${UNRELATED[0]} within`)],
  ])('by %s', (_name, currentText) =>
    expectMatch(ORIGINAL, ORIGINAL.replace(QUOTE, currentText), 'changed'),
  );

  test('in position, although a correction notice repeats the old wording', () => {
    const corrected = ORIGINAL.replace('12', '21');

    return expectMatch(ORIGINAL, `${corrected} An earlier version said: ${QUOTE}`, 'changed');
  });

  test('after it is both edited and moved', () => {
    const moved = joinSentences(MARKED_QUOTE.replace('12', '14'), INTRODUCTION, BEFORE, AFTER);

    return expectMatch(ORIGINAL, moved, 'changed');
  });
});

describe('a quote is missing', () => {
  const SIMILAR = QUOTE.replace('12', '30').replace('three', 'eight');

  test('after it is deleted', () =>
    expectMatch(ORIGINAL, joinSentences(INTRODUCTION, BEFORE, AFTER, CONCLUSION), 'missing'));

  test('after another sentence replaces it', () =>
    expectMatch(ORIGINAL, joinSentences(BEFORE, UNRELATED[0], AFTER), 'missing'));

  test('on an empty page', () => expectMatch(ORIGINAL, '', 'missing'));

  test.each([
    ['elsewhere', [BEFORE, MARKED_QUOTE, AFTER, SIMILAR, CONCLUSION]],
    ['just after it', [BEFORE, MARKED_QUOTE, SIMILAR, AFTER]],
    ['just before it', [BEFORE, SIMILAR, MARKED_QUOTE, AFTER]],
  ])('when only the similar sentence that stood %s remains', (_name, sentences) => {
    const original = joinSentences(...sentences);

    return expectMatch(original, original.replace(MARKED_QUOTE, ''), 'missing');
  });
});

describe.each([
  {
    language: 'Chinese',
    before: '委员会在三月审查了港口收费的执行情况。',
    quote: '碳税实施三年后排放量下降了百分之十二。',
    after: '小型港口直到去年冬天才开始征收。',
    edit: ['下降', '上升'],
  },
  {
    language: 'Japanese',
    before: '委員会は三月に港湾使用料の状況を調べた。',
    quote: '導入から三年で排出量が十二パーセント減った。',
    after: '小さな港は去年の冬まで対象外だった。',
    edit: ['三年', '五年'],
  },
  {
    language: 'Arabic',
    before: 'اجتمعت اللجنة في مارس لمراجعة رسوم الميناء. ',
    quote: 'خفضت الضريبة الانبعاثات بنسبة كبيرة خلال ثلاث سنوات.',
    after: ' لم تشهد الموانئ الصغيرة أي تغيير مماثل.',
    edit: ['ثلاث', 'خمس'],
  },
])('a quote in $language', ({ before, quote, after, edit }) => {
  const original = `${before}⟦${quote}⟧${after}`;

  test('is found after it moves', () =>
    expectMatch(original, `⟦${quote}⟧${before}${after}`, 'unchanged'));

  test('is changed by a word', () => expectMatch(original, original.replace(...edit), 'changed'));

  test('is missing after it is deleted', () => expectMatch(original, before + after, 'missing'));
});
