import fc from 'fast-check';

import { findCommonRuns, findFoldedOccurrences } from '../../../src/page/anchoring/commonRuns';
import { runInSlices } from '../../../src/page/anchoring/slices';
import { createTextIndex, findOccurrences } from '../../../src/page/anchoring/textIndex';

const searchArbitrary = fc.record({
  unit: fc.string({ unit: fc.constantFrom('a', 'b', 'c'), minLength: 1, maxLength: 40 }),
  repeatCount: fc.integer({ min: 1, max: 1200 }),
  start: fc.nat(),
  length: fc.integer({ min: 1, max: 40 }),
  limit: fc.integer({ min: 1, max: 1000 }),
});

test('the n-gram table finds the same occurrences as a scan', () =>
  fc.assert(
    fc.asyncProperty(searchArbitrary, async ({ unit, repeatCount, start, length, limit }) => {
      const text = unit.repeat(repeatCount);
      const query = text.slice(start % text.length).slice(0, length);
      const index = await createTextIndex(text);
      // The first approximate search builds the table.
      await runInSlices(findCommonRuns(index, query, 1));

      expect(findFoldedOccurrences(index, query, limit)).toEqual(
        findOccurrences(text, query, limit),
      );
    }),
    { seed: 4, numRuns: 200 },
  ));
