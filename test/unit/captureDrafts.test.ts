import { createSelectionDraft, mergeStoredDraft } from '../../src/lib/captureDrafts';

const SELECTION = {
  text: ' A quote ',
  isTruncated: false,
  anchor: null,
  textFragment: null,
  pdfPage: null,
};

function createDraft(document = {}) {
  const citedDocument = {
    url: 'https://example.org/a',
    title: 'Title',
    savedCopyId: null,
    ...document,
  };
  return createSelectionDraft({ id: 'new', workspaceId: 'workspace' }, citedDocument, SELECTION);
}

test('the quote is trimmed', () => {
  expect(createDraft().quote).toBe('A quote');
});

test('a blank title falls back to the domain', () => {
  expect(createDraft({ title: ' ' }).pageTitle).toBe('example.org');
});

test('the cited URL has no credentials', () => {
  expect(createDraft({ url: 'https://user:secret@example.org/a' }).pageUrl).toBe(
    'https://example.org/a',
  );
});

test('a stored draft of the same quote supplies its annotation', () => {
  const storedDraft = { ...createDraft(), id: 'stored', annotation: 'half written' };

  expect(mergeStoredDraft(createDraft(), [storedDraft])).toEqual(storedDraft);
});

test('a stored draft from another page is ignored', () => {
  const storedDraft = { ...createDraft({ url: 'https://example.org/b' }), id: 'stored' };

  expect(mergeStoredDraft(createDraft(), [storedDraft]).id).toBe('new');
});
