import { parseWorkIdentifier } from '../../../src/lib/address/identifiers';

describe('parseWorkIdentifier', () => {
  test.each([
    ['10.5555/x1', 'https://doi.org/10.5555/x1'],
    ['doi:10.5555/x1', 'https://doi.org/10.5555/x1'],
    [' DOI: 10.5555/x1. ', 'https://doi.org/10.5555/x1'],
    ['10.5555/a/b<1>#?', 'https://doi.org/10.5555/a/b%3C1%3E%23%3F'],
    ['2401.01234', 'https://arxiv.org/abs/2401.01234'],
    ['arXiv:2401.01234v2 [cs.CL]', 'https://arxiv.org/abs/2401.01234v2'],
    ['0704.0001', 'https://arxiv.org/abs/0704.0001'],
    ['hep-th/9901001', 'https://arxiv.org/abs/hep-th/9901001'],
  ])('resolves %j to %s', (input, url) => {
    expect(parseWorkIdentifier(input)?.url).toBe(url);
  });

  test.each(['3.14', '10.5/2', '10.5555/', '10.5555/x1 review', '2413.01234', 'example.org'])(
    'finds no work in %j',
    (input) => {
      expect(parseWorkIdentifier(input)).toBeNull();
    },
  );
});
