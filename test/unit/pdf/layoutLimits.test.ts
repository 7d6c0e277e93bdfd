import { MAX_ANALYZED_BLOCK_COUNT } from '../../../src/page/pdf/text/blocks';
import { createColumn, createItem, quotePages } from '../../fixtures/pdfText';

/** Returns `count` separate labels, printed from the bottom of the page upwards. */
function createRisingLabels(count: number) {
  const labels = Array.from({ length: count }, (_, index) => `Berth ${index + 1}.`);
  return createColumn(labels, {}, -40);
}

it('sorts a page at the block limit into reading order', () => {
  expect(quotePages([createRisingLabels(MAX_ANALYZED_BLOCK_COUNT)])).toMatch(/Berth 1\.$/);
});

it('reads a page above the block limit in content order', () => {
  expect(quotePages([createRisingLabels(MAX_ANALYZED_BLOCK_COUNT + 1)])).toMatch(/^Berth 1\./);
});

it('finds no gutter in rows with hundreds of gaps', () => {
  const words = ['northern', 'southern', 'offshore'];
  const items = words.flatMap((word, rowIndex) =>
    Array.from({ length: 300 }, (_, index) =>
      createItem(word, { left: 50 * index, baseline: 300 + 12 * rowIndex }),
    ),
  );
  expect(quotePages([items])).toBe(items.map(({ str }) => str).join(' '));
});
