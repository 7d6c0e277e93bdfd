import fc from 'fast-check';

import { CAPTURE_TYPES } from '../../src/lib/models/capture';
import { normalizeUrl } from '../../src/lib/urls';
import { readAllPages } from './support/library';
import { createLibraryFromSteps, stepsArbitrary } from './support/operations';
import { WHOLE_LIST } from './support/records';
import { exportBatches, importBatches } from './support/transfer';

function checkRandomLibraries(checkLibrary) {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    await checkLibrary(await createLibraryFromSteps(steps));
  });
  return fc.assert(property, { seed: 20270107, numRuns: 25 });
}

function checkRandomWorkspaces(checkWorkspace) {
  return checkRandomLibraries(async ({ repository, listCaptures }) => {
    for (const workspace of await repository.listWorkspaces()) {
      const oldestFirst = (await listCaptures({ workspaceId: workspace.id })).reverse();
      await checkWorkspace({ repository, workspace, oldestFirst });
    }
  });
}

function readDigest(repository, workspaceId, grouping) {
  return readAllPages((page) => repository.listDigestCaptures(workspaceId, grouping, page), 3);
}

/** Everything that the screens can show, in the order in which they show it. */
async function readVisibleState({ repository, listCaptures }) {
  const workspaces = await repository.listWorkspaces();
  const captures = await listCaptures({ workspaceId: null });
  return Promise.all([
    workspaces,
    captures,
    repository.getSettings(),
    listCaptures({ workspaceId: null, searchText: '1' }),
    ...captures.map(({ savedCopyId }) => savedCopyId && repository.getSavedCopy(savedCopyId)),
    ...workspaces.flatMap(({ id }) => [
      readDigest(repository, id, 'type'),
      readDigest(repository, id, 'source'),
      repository.listSources(id, WHOLE_LIST),
      repository.listTrail(id, ''),
    ]),
  ]);
}

test('export, deleteAll and import restore the same data in the same order', () =>
  checkRandomLibraries(async (library) => {
    const expected = await readVisibleState(library);
    const batches = await exportBatches(library.repository);
    await library.repository.deleteAll();
    await importBatches(library.repository, batches);
    expect(await readVisibleState(library)).toEqual(expected);
  }));

test('importing a library into itself changes nothing', () =>
  checkRandomLibraries(async (library) => {
    const expected = await readVisibleState(library);
    await importBatches(library.repository, await exportBatches(library.repository));
    expect(await readVisibleState(library)).toEqual(expected);
  }));

test('the stored counts equal the numbers of rows', () =>
  checkRandomWorkspaces(async ({ repository, workspace, oldestFirst }) => {
    for (const type of CAPTURE_TYPES) {
      const captures = oldestFirst.filter((capture) => capture.type === type);
      expect(captures).toHaveLength(workspace.captureCounts[type]);
    }
    expect(await repository.listTrail(workspace.id, '')).toHaveLength(workspace.trailCount);
  }));

test('digest pages by type list the types in their fixed order, oldest capture first', () =>
  checkRandomWorkspaces(async ({ repository, workspace, oldestFirst }) => {
    const expected = CAPTURE_TYPES.flatMap((type) =>
      oldestFirst.filter((capture) => capture.type === type),
    );
    expect(await readDigest(repository, workspace.id, 'type')).toEqual(expected);
  }));

test('digest pages by source list normalized URLs by their first capture', () =>
  checkRandomWorkspaces(async ({ repository, workspace, oldestFirst }) => {
    const urls = new Set(oldestFirst.map((capture) => normalizeUrl(capture.pageUrl)));
    const expected = [...urls].flatMap((url) =>
      oldestFirst.filter((capture) => normalizeUrl(capture.pageUrl) === url),
    );
    expect(await readDigest(repository, workspace.id, 'source')).toEqual(expected);
  }));

test('every capture is counted by a source of its own workspace', () =>
  checkRandomWorkspaces(async ({ repository, workspace, oldestFirst }) => {
    const { items } = await repository.listSources(workspace.id, WHOLE_LIST);
    expect(oldestFirst).toHaveLength(items.reduce((sum, source) => sum + source.captureCount, 0));
  }));

test('search finds every capture under its current workspace and type', () =>
  checkRandomWorkspaces(async ({ repository, workspace, oldestFirst }) => {
    for (const type of CAPTURE_TYPES) {
      const filter = { workspaceId: workspace.id, type, searchText: 'levy study' };
      const results = await readAllPages((page) => repository.listCaptures(filter, page), 3);
      expect(results.reverse()).toEqual(oldestFirst.filter((capture) => capture.type === type));
    }
  }));
