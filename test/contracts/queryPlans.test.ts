import { randomUUID } from 'node:crypto';

import { LARGE_WORKSPACE, seedLibrary } from '../../dev/seed/library';
import { createRepository } from '../../src/services/device/sqlite/createRepository';
import { openNodeConnection } from '../stand-ins/repositoryConnection';
import { createDraft, PAGE_URL } from './support/records';

const { id: workspaceId } = LARGE_WORKSPACE;
const FIRST_PAGE = { cursor: null, limit: 10 };
const NO_FILTER = { workspaceId, type: null, searchText: '' };
const LARGE_TABLE_SCAN_PATTERN = /SCAN (capture|oldest|sources|savedCopies|trailEntries)/;

const connection = openNodeConnection();
let repository;

beforeAll(async () => {
  const options = { getCurrentTime: () => new Date(), createId: randomUUID };
  repository = await createRepository(connection, options);
  await seedLibrary(repository, { captureCount: 50 });
});

afterAll(() => connection.close());

/** Returns the query plans of all statements that one repository call runs. */
async function explainCall(method, parameters) {
  const spies = [jest.spyOn(connection, 'execute'), jest.spyOn(connection, 'selectRows')];
  await repository[method](...parameters);
  const statements = spies.flatMap((spy) => spy.mock.calls);
  jest.restoreAllMocks();
  expect(statements).not.toEqual([]);
  const plans = await Promise.all(
    statements.map(([sql, values]) => connection.selectRows(`EXPLAIN QUERY PLAN ${sql}`, values)),
  );
  return plans.flatMap((plan) => plan.map((step) => step.detail)).join('\n');
}

test.each([
  ['listCaptures', [NO_FILTER, FIRST_PAGE]],
  ['listCaptures', [{ ...NO_FILTER, type: 'action' }, FIRST_PAGE]],
  ['listDigestCaptures', [workspaceId, 'type', FIRST_PAGE]],
  ['listDigestCaptures', [workspaceId, 'source', FIRST_PAGE]],
  ['listSources', [workspaceId, FIRST_PAGE]],
  ['listTrail', [workspaceId, '', 10]],
])(
  '%s (case %#) reads its first page from an index, without sorting',
  async (method, parameters) => {
    const plan = await explainCall(method, parameters);
    expect(plan).not.toMatch(LARGE_TABLE_SCAN_PATTERN);
    expect(plan).not.toContain('TEMP B-TREE');
  },
);

test.each([
  ['listCaptures', [{ ...NO_FILTER, searchText: 'carbon' }, FIRST_PAGE]],
  ['addCapture', [createDraft(workspaceId)]],
  ['listPageCaptures', [workspaceId, PAGE_URL]],
  ['listSavedCopies', [workspaceId, PAGE_URL]],
  ['upsertTrail', [workspaceId, { url: PAGE_URL, title: 'Levy' }]],
])('%s scans no large table', async (method, parameters) => {
  expect(await explainCall(method, parameters)).not.toMatch(LARGE_TABLE_SCAN_PATTERN);
});

test.each(['listWorkspaces', 'countsByType'])('%s counts no rows', async (method) => {
  expect(await explainCall(method, [workspaceId])).not.toMatch(/captures|trailEntries/);
});
