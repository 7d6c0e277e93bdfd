import { PALETTES } from '../../../src/design/colors';
import { MARK_COLORS } from '../../../src/page/highlights/marks';
import { CAPTURE_TYPES } from '../../../src/protocol/constants';

test.each(CAPTURE_TYPES)('the %s highlight is a wash of the type colour', (type) => {
  expect(MARK_COLORS[type].slice(0, 7)).toBe(PALETTES.dark[type]);
});
