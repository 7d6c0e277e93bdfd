import { AFTER, BEFORE, expectMatch, joinSentences } from './support';

function expectStatus(originalText, currentText, status) {
  return expectMatch(
    joinSentences(BEFORE, originalText, AFTER),
    joinSentences(BEFORE, currentText, AFTER),
    status,
  );
}

test.each([
  ['a digit', '⟦It fell by 12 percent.⟧', '⟦It fell by 13 percent.⟧'],
  ['a sign', '⟦The change was 4 points.⟧', '⟦The change was −4 points.⟧'],
  ['a decimal point', '⟦The dose is 15 mg a day.⟧', '⟦The dose is 1.5 mg a day.⟧'],
  ['an exponent', '⟦It emits 10⁶ tonnes.⟧', '⟦It emits 106 tonnes.⟧'],
  ['a negation', '⟦The drug is safe.⟧', '⟦The drug is not safe.⟧'],
  ['the case of a unit', '⟦It draws 5 mW at rest.⟧', '⟦It draws 5 MW at rest.⟧'],
  ['an accent', '⟦Il a dit ou aller.⟧', '⟦Il a dit où aller.⟧'],
  [
    'a sign before the quote',
    'It was ⟦4 degrees at noon⟧ there.',
    'It was ⟦-4 degrees at noon⟧ there.',
  ],
  ['digits before the quote', 'Take ⟦5 mg every day⟧ now.', 'Take ⟦0.5 mg every day⟧ now.'],
  ['a digit after the quote', '⟦The toll rose to 5⟧ today.', '⟦The toll rose to 50⟧ today.'],
  ['decimals after the quote', '⟦The rate is 5⟧.', '⟦The rate is 5.75⟧.'],
  ['a prefix of its first word', 'It is ⟦safe for children⟧.', 'It is ⟦unsafe for children⟧.'],
  [
    'a contraction of its last word',
    '⟦Tenants say they can⟧ pay.',
    '⟦Tenants say they can’t⟧ pay.',
  ],
])('%s changes the wording', (_name, originalText, currentText) =>
  expectStatus(originalText, currentText, 'changed'),
);

test.each([
  ['quotation marks', `⟦"It's fair," she said.⟧`, '⟦“It’s fair,” she said.⟧'],
  ['dashes', '⟦From 2010–2020—a decade—⟧', '⟦From 2010-2020 -- a decade --⟧'],
  ['a minus sign', '⟦It was -4 degrees.⟧', '⟦It was −4 degrees.⟧'],
  ['an ellipsis', '⟦And so on…⟧', '⟦And so on...⟧'],
  ['white space', '⟦It rose by 5 % in May.⟧', '⟦It\n   rose by\u00a05% in\tMay.⟧'],
  ['a space before the quote', 'Results ⟦were mixed overall⟧.', 'Results⟦were mixed overall⟧.'],
  ['ligatures', '⟦The official figure.⟧', '⟦The oﬃcial ﬁgure.⟧'],
  ['invisible characters', '⟦An international treaty.⟧', '⟦An inter\u00adnational\u200b treaty.⟧'],
  ['Unicode composition', '⟦Un café⟧', '⟦Un cafe\u0301⟧'],
  ['full-width forms', '⟦GDP 2024⟧', '⟦ＧＤＰ ２０２４⟧'],
])('a difference in %s leaves the wording unchanged', (_name, originalText, currentText) =>
  expectStatus(originalText, currentText, 'unchanged'),
);

test('a quote that was cut inside a word stays unchanged when the next word differs', () =>
  expectStatus(
    '⟦They charge several fee⟧s at once.',
    '⟦They charge several fee⟧s in turn.',
    'unchanged',
  ));
