import { truncateText } from '../../src/protocol/truncateText';

test('text within the limit is unchanged', () => {
  expect(truncateText('levy', 4)).toBe('levy');
});

test('4,999 letters and an emoji leave no half of the emoji', () => {
  expect(truncateText(`${'a'.repeat(4999)}😀`, 5000)).toBe('a'.repeat(4999));
});

test.each(['e\u0301', '👍🏽', '👩‍👩‍👧', '🇫🇷', '❤️', '\u1112\u1161\u11ab'])(
  'the cluster %s is never split',
  (cluster) => {
    for (let length = 1; length < cluster.length; length++) {
      expect(truncateText(cluster.repeat(2), cluster.length + length)).toBe(cluster);
    }
  },
);

test('a run of combining marks longer than any real cluster is cut at the limit', () => {
  expect(truncateText(`e${'\u0301'.repeat(500)}`, 100)).toHaveLength(100);
});
