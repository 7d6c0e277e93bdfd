import fc from 'fast-check';

import { seedLibrary } from '../../dev/seed/library';
import { foldText } from '../../src/lib/search/foldText';
import { parseSearchTerms } from '../../src/lib/search/searchTerms';
import { createLibrary, readAllPages } from './support/library';

test.each([
  ['resume', 'Her RÉSUMÉ arrived'],
  ['碳税', '新的碳税方案'],
  ['税', '新的碳税方案'],
  ['政策 能源', '能源政策'],
  ['tax  carbon', 'Decarbonisation and taxes'],
  ['co2', '10⁶ t of CO₂'],
  ['50%', 'A 50% cut'],
  ['a_c', 'field a_c'],
  ['"net"', 'the “net” cost'],
  ["agency's", 'the agency’s view'],
  ['\\[*?]', 'pattern \\[*?]'],
  ['😀', 'fine 😀'],
  ['a\0b', 'a\0b'],
])('%j finds %j and nothing else', async (searchText, quote) => {
  const { addCapture, listCaptures } = await createLibrary();
  const expected = await addCapture({ quote });
  await addCapture({ quote: 'abc 500 net carbon 政策 😁' });
  expect(await listCaptures({ searchText })).toEqual([expected]);
});

test('the terms can be spread over quote, annotation and title', async () => {
  const { addCapture, listCaptures } = await createLibrary();
  const capture = await addCapture({ quote: 'north', annotation: 'east', pageTitle: 'west' });
  expect(await listCaptures({ searchText: 'west north east' })).toEqual([capture]);
});

test('one term does not match across two fields', async () => {
  const { addCapture, listCaptures } = await createLibrary();
  await addCapture({ quote: 'north', annotation: 'east' });
  expect(await listCaptures({ searchText: 'northeast' })).toEqual([]);
});

test('search combines with the type filter', async () => {
  const { addCapture, listCaptures } = await createLibrary();
  const action = await addCapture({ quote: 'carbon one', type: 'action' });
  await addCapture({ quote: 'carbon two' });
  expect(await listCaptures({ searchText: 'carbon', type: 'action' })).toEqual([action]);
});

test('a null workspaceId also searches a duplicated workspace', async () => {
  const { repository, workspaceId, addCapture, listCaptures } = await createLibrary();
  await addCapture({ quote: 'carbon' });
  await addCapture({ quote: 'water' });
  const copy = await repository.duplicateWorkspace(workspaceId);
  expect(await listCaptures({ workspaceId: null, searchText: 'carbon' })).toMatchObject([
    { quote: 'carbon', workspaceId: copy.id },
    { quote: 'carbon', workspaceId },
  ]);
});

test('search follows an edited annotation', async () => {
  const { repository, addCapture, listCaptures } = await createLibrary();
  const { id } = await addCapture({ annotation: 'former' });
  await repository.updateCapture(id, { annotation: 'latter' });
  expect(await listCaptures({ searchText: 'former' })).toEqual([]);
  expect(await listCaptures({ searchText: 'latter' })).toMatchObject([{ id }]);
});

test('search finds a restored capture', async () => {
  const { repository, addCapture, listCaptures } = await createLibrary();
  const capture = await addCapture({ quote: 'carbon' });
  await repository.restoreCaptures(await repository.deleteCaptures([capture.id]));
  expect(await listCaptures({ searchText: 'carbon' })).toEqual([capture]);
});

test('a pasted quote of 1,200 words finds itself', async () => {
  const { addCapture, listCaptures } = await createLibrary();
  const quote = Array.from({ length: 1200 }, (_item, index) => index.toString(36)).join(' ');
  const capture = await addCapture({ quote });
  expect(await listCaptures({ searchText: quote })).toEqual([capture]);
});

test('search returns exactly what a scan of the folded text returns', async () => {
  const { repository, listCaptures } = await createLibrary();
  await seedLibrary(repository, { captureCount: 200 });
  const captures = await listCaptures({ workspaceId: null });
  const foldedTexts = captures.map(({ quote, annotation, pageTitle }) =>
    foldText(`${quote} ${annotation} ${pageTitle}`),
  );
  const excerptArbitrary = fc
    .tuple(fc.constantFrom(...captures), fc.nat(40), fc.integer({ min: 1, max: 14 }))
    .map(([{ quote }, start, length]) => quote.slice(start, start + length).toUpperCase());

  const property = fc.asyncProperty(excerptArbitrary, async (searchText) => {
    const terms = parseSearchTerms(searchText);
    const expected = captures.filter((_capture, index) =>
      terms.every((term) => foldedTexts[index].includes(term)),
    );
    const filter = { workspaceId: null, type: null, searchText };
    const actual = await readAllPages((page) => repository.listCaptures(filter, page), 50);
    expect(actual.map(({ id }) => id)).toEqual(expected.map(({ id }) => id));
  });
  await fc.assert(property, { seed: 20270107, numRuns: 300 });
});
