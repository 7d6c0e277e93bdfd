import { createLibrary, readAllPages } from './support/library';
import { createDraft, EMPTY_METADATA, PAGE_URL, WHOLE_LIST } from './support/records';

const OTHER_URL = 'https://example.org/other';

async function createLibraryWithSource() {
  const library = await createLibrary();
  const capture = await library.addCapture({ pageUrl: `${PAGE_URL}#results` });
  const source = await library.repository.findSource(library.workspaceId, PAGE_URL);
  return { ...library, capture, source, readSource: () => library.repository.getSource(source.id) };
}

test('the first capture creates a source with its title and its URL without fragment', async () => {
  const { source } = await createLibraryWithSource();
  expect(source).toMatchObject({
    url: PAGE_URL,
    metadata: { ...EMPTY_METADATA, title: 'Levy study' },
    hasPageMetadata: false,
  });
});

describe('listSources', () => {
  test('lists the oldest source first, with its capture count', async () => {
    const { repository, workspaceId, addCapture } = await createLibraryWithSource();
    await addCapture({ pageUrl: OTHER_URL });
    await addCapture({ pageUrl: `${PAGE_URL}?utm_source=mail` });
    const sources = await readAllPages((page) => repository.listSources(workspaceId, page), 1);
    expect(sources).toMatchObject([
      { url: PAGE_URL, captureCount: 2 },
      { url: OTHER_URL, captureCount: 1 },
    ]);
  });

  test('omits a source without captures', async () => {
    const { repository, workspaceId, capture } = await createLibraryWithSource();
    await repository.deleteCaptures([capture.id]);
    expect((await repository.listSources(workspaceId, WHOLE_LIST)).items).toEqual([]);
  });
});

describe('setPageMetadata', () => {
  test('an empty field does not replace a known one', async () => {
    const { repository, source, readSource } = await createLibraryWithSource();
    await repository.setPageMetadata(source.id, { ...EMPTY_METADATA, doi: '10.5555/x1' });
    expect(await readSource()).toMatchObject({
      hasPageMetadata: true,
      metadata: { title: 'Levy study', doi: '10.5555/x1' },
    });
  });

  test.each(['10.5555/right', ''])('the correction %j is not overwritten', async (doi) => {
    const { repository, source, readSource } = await createLibraryWithSource();
    await repository.correctSource(source.id, { doi });
    await repository.setPageMetadata(source.id, { ...EMPTY_METADATA, doi: '10.5555/wrong' });
    expect(await readSource()).toMatchObject({ editedFields: ['doi'], metadata: { doi } });
  });
});

describe('setCitationKeys', () => {
  test('a key is constant once it is assigned', async () => {
    const { repository, source, readSource } = await createLibraryWithSource();
    await repository.setCitationKeys({ [source.id]: 'first2020' });
    await repository.setCitationKeys({ [source.id]: 'second2020' });
    expect((await readSource()).citationKey).toBe('first2020');
  });

  test('the key of a source without captures can be reused', async () => {
    const { repository, workspaceId, source, capture, addCapture } =
      await createLibraryWithSource();
    await repository.setCitationKeys({ [source.id]: 'levy2020' });
    await repository.deleteCaptures([capture.id]);
    await addCapture({ pageUrl: OTHER_URL });
    const { id } = await repository.findSource(workspaceId, OTHER_URL);
    await repository.setCitationKeys({ [id]: 'levy2020' });
    expect((await repository.getSource(id)).citationKey).toBe('levy2020');
  });
});

describe('moveCaptures', () => {
  test('takes the corrections and the citation key to the target', async () => {
    const { repository, source, capture } = await createLibraryWithSource();
    await repository.correctSource(source.id, { volume: '12' });
    await repository.setCitationKeys({ [source.id]: 'levy2020' });
    const target = await repository.createWorkspace('Water');
    await repository.moveCaptures([capture.id], target.id);
    expect(await repository.findSource(target.id, PAGE_URL)).toMatchObject({
      metadata: { volume: '12' },
      editedFields: ['volume'],
      citationKey: 'levy2020',
    });
  });

  test('drops a citation key that the target already uses', async () => {
    const { repository, source, capture, addCapture } = await createLibraryWithSource();
    const target = await repository.createWorkspace('Water');
    await addCapture({ workspaceId: target.id, pageUrl: OTHER_URL });
    const other = await repository.findSource(target.id, OTHER_URL);
    await repository.setCitationKeys({ [source.id]: 'levy2020', [other.id]: 'levy2020' });
    await repository.moveCaptures([capture.id], target.id);
    expect((await repository.findSource(target.id, PAGE_URL)).citationKey).toBeNull();
  });

  test('keeps the corrections of both workspaces', async () => {
    const { repository, source, capture, addCapture } = await createLibraryWithSource();
    await repository.correctSource(source.id, { volume: '12' });
    const target = await repository.createWorkspace('Water');
    await addCapture({ workspaceId: target.id });
    const { id } = await repository.findSource(target.id, PAGE_URL);
    await repository.correctSource(id, { issue: '3' });
    await repository.moveCaptures([capture.id], target.id);
    expect((await repository.getSource(id)).metadata).toMatchObject({ volume: '12', issue: '3' });
  });
});

describe('deleteOrphans', () => {
  test('keeps a source that has a capture', async () => {
    const { repository, source, readSource } = await createLibraryWithSource();
    await repository.deleteOrphans();
    expect(await readSource()).toEqual(source);
  });

  test('deletes a source whose captures were deleted', async () => {
    const { repository, capture, readSource } = await createLibraryWithSource();
    await repository.deleteCaptures([capture.id]);
    await repository.deleteOrphans();
    expect(await readSource()).toBeNull();
  });

  test('keeps a source that a draft refers to', async () => {
    const { repository, workspaceId, source, capture, readSource } =
      await createLibraryWithSource();
    await repository.saveDraft(createDraft(workspaceId));
    await repository.deleteCaptures([capture.id]);
    await repository.deleteOrphans();
    expect(await readSource()).toEqual(source);
  });
});
