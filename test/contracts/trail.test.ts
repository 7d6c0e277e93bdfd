import { createLibrary } from './support/library';
import { PAGE_URL, START_TIME } from './support/records';

async function createTrail() {
  const library = await createLibrary();
  const { repository, workspaceId } = library;
  const listEntries = (searchText = '', limit = undefined) =>
    repository.listTrail(workspaceId, searchText, limit);
  return {
    ...library,
    listEntries,
    listTitles: async (...query) => (await listEntries(...query)).map((entry) => entry.title),
    visitPage: (path, title = path) =>
      repository.upsertTrail(workspaceId, { url: `https://example.org/${path}`, title }),
  };
}

describe('upsertTrail', () => {
  test('visiting A, B and A lists A first with two visits', async () => {
    const { visitPage, listEntries } = await createTrail();
    for (const path of ['a', 'b', 'a']) await visitPage(path);
    expect(await listEntries()).toMatchObject([
      { title: 'a', visitCount: 2 },
      { title: 'b', visitCount: 1 },
    ]);
  });

  test('a second visit changes lastVisitedAt and keeps firstVisitedAt', async () => {
    const { visitPage, listEntries, advanceClock } = await createTrail();
    await visitPage('a');
    const lastVisitedAt = advanceClock();
    await visitPage('a');
    expect(await listEntries()).toMatchObject([{ firstVisitedAt: START_TIME, lastVisitedAt }]);
  });

  test('an entry is keyed by the normalized URL and opens the URL as last visited', async () => {
    const { visitPage, listEntries } = await createTrail();
    for (const path of ['a', 'a/#top']) await visitPage(path);
    expect(await listEntries()).toMatchObject([
      { url: 'https://example.org/a', visitedUrl: 'https://example.org/a/#top' },
    ]);
  });

  test('a visit without a title keeps the earlier title', async () => {
    const { visitPage, listTitles } = await createTrail();
    await visitPage('a', 'Levy');
    await visitPage('a', '');
    expect(await listTitles()).toEqual(['Levy']);
  });

  test('a first visit without a title is named after the domain', async () => {
    const { visitPage, listTitles } = await createTrail();
    await visitPage('a', '');
    expect(await listTitles()).toEqual(['example.org']);
  });

  test('the 501st page drops the entry that was visited longest ago', async () => {
    const { visitPage, listTitles } = await createTrail();
    for (let index = 0; index < 500; index++) await visitPage(String(index));
    await visitPage('0');
    await visitPage('500');
    const titles = await listTitles('', 1000);
    expect(titles).toHaveLength(500);
    expect(titles).not.toContain('1');
  });

  test('a visit to a deleted workspace is ignored', async () => {
    const { repository, workspaceId, visitPage, listEntries } = await createTrail();
    await repository.deleteWorkspace(workspaceId);
    await visitPage('a');
    expect(await listEntries()).toEqual([]);
  });
});

test('setTrailTitle makes the new title searchable and counts no visit', async () => {
  const { repository, workspaceId, visitPage, listEntries } = await createTrail();
  await visitPage('a');
  await repository.setTrailTitle(workspaceId, { url: 'https://example.org/a#x', title: 'Late' });
  expect(await listEntries('late')).toMatchObject([{ title: 'Late', visitCount: 1 }]);
});

describe('listTrail', () => {
  test.each(['ECONOMIE', 'wiki verte', '水', '%E6%B0%B4'])('finds an entry by %j', async (text) => {
    const { visitPage, listTitles } = await createTrail();
    await visitPage('wiki/%E6%B0%B4', 'Économie verte');
    await visitPage('other');
    expect(await listTitles(text)).toEqual(['Économie verte']);
  });

  test('returns the newest entries up to the limit', async () => {
    const { visitPage, listTitles } = await createTrail();
    for (const path of ['a', 'b', 'c']) await visitPage(path);
    expect(await listTitles('', 2)).toEqual(['c', 'b']);
  });
});

describe('deleting and restoring', () => {
  test('deleteTrailEntry deletes one entry', async () => {
    const { repository, visitPage, listEntries } = await createTrail();
    for (const path of ['a', 'b']) await visitPage(path);
    const [newer, older] = await listEntries();
    expect(await repository.deleteTrailEntry(newer.id)).toEqual([newer]);
    expect(await listEntries()).toEqual([older]);
  });

  test('clearTrail affects only its own workspace', async () => {
    const { repository, workspaceId, visitPage, listEntries } = await createTrail();
    await visitPage('a');
    const copy = await repository.duplicateWorkspace(workspaceId);
    await repository.clearTrail(workspaceId);
    expect(await listEntries()).toEqual([]);
    expect(await repository.listTrail(copy.id, '')).toHaveLength(1);
  });

  test('restoreTrailEntries undoes clearTrail', async () => {
    const { repository, workspaceId, visitPage, listEntries } = await createTrail();
    for (const path of ['a', 'b', 'c', 'a']) await visitPage(path);
    const expected = await listEntries();
    await repository.restoreTrailEntries(await repository.clearTrail(workspaceId));
    expect(await listEntries()).toEqual(expected);
  });

  test('a restored entry merges with a visit made since the deletion', async () => {
    const { repository, workspaceId, visitPage, listEntries, advanceClock } = await createTrail();
    await visitPage('a', 'Old');
    const deleted = await repository.clearTrail(workspaceId);
    const lastVisitedAt = advanceClock();
    await visitPage('a', 'New');
    await repository.restoreTrailEntries(deleted);
    expect(await listEntries()).toMatchObject([
      { title: 'New', visitCount: 2, firstVisitedAt: START_TIME, lastVisitedAt },
    ]);
  });
});

describe('reading positions', () => {
  test('the latest position is returned whatever the fragment', async () => {
    const { repository, workspaceId } = await createLibrary();
    await repository.setReadingPosition(workspaceId, PAGE_URL, 2);
    await repository.setReadingPosition(workspaceId, `${PAGE_URL}#page=2`, 3.25);
    expect(await repository.getReadingPosition(workspaceId, PAGE_URL)).toBe(3.25);
  });

  test('deleteOrphans keeps a position only while its page is in the trail', async () => {
    const { repository, workspaceId, visitPage } = await createTrail();
    await visitPage('levy');
    await repository.setReadingPosition(workspaceId, PAGE_URL, 2);
    await repository.deleteOrphans();
    expect(await repository.getReadingPosition(workspaceId, PAGE_URL)).toBe(2);
    await repository.clearTrail(workspaceId);
    await repository.deleteOrphans();
    expect(await repository.getReadingPosition(workspaceId, PAGE_URL)).toBeNull();
  });
});
