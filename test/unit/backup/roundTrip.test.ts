import * as fc from 'fast-check';

import { assignCitationKeys } from '../../../src/lib/citations/citationKeys';
import { CAPTURE_TYPES } from '../../../src/lib/models/capture';
import { DIGEST_GROUPINGS, SEARCH_ENGINES } from '../../../src/lib/models/settings';
import { createLocalFileUrl } from '../../../src/lib/urls';
import { deleteOrphanedData } from '../../../src/workflows/archiveCleanup';
import { deleteAllData } from '../../../src/workflows/deleteAllData';
import { buildDigest, createDigestRequest } from '../../../src/workflows/digest';
import { createBackupBytes, createDevice, importBytes, readData } from './support/device';
import { addCapture, addSavedCopy } from './support/library';

const text = fc.oneof(
  fc.string(),
  fc.string({ unit: 'binary' }),
  fc.constantFrom('\0', '\ud83d', 'a\r\n\r\n# b', '\ufeff水政策', '"\\', '👩‍👩‍👧'),
);
const nonBlankText = text.map((suffix) => `x${suffix}`);

const webUrl = fc.oneof(
  fc.webUrl({ withFragments: true, withQueryParameters: true }),
  fc.constantFrom(
    'https://example.org/levy',
    'https://example.org/levy/?utm_source=mail#results',
    'HTTP://münchen.de/a b_(c',
    `https://example.org/?q=${'a'.repeat(40_000)}`,
  ),
);
const localFileUrl = fc
  .uuid()
  .map((fileId) => createLocalFileUrl({ fileId, fileName: '报告 #1.pdf' }));

const capturePlan = fc.record({
  fields: fc.record({
    quote: fc.oneof(nonBlankText, fc.constant('q'.repeat(5000))),
    annotation: fc.oneof(text, fc.constant('n'.repeat(2000))),
    type: fc.constantFrom(...CAPTURE_TYPES),
    pageTitle: fc.oneof(text, fc.constant('t'.repeat(400))),
    pageUrl: fc.oneof(webUrl, webUrl, localFileUrl),
    anchor: fc.option(fc.record({ exact: text, prefix: text, suffix: text })),
    textFragment: fc.option(fc.string({ minLength: 1 }).map(encodeURIComponent)),
    pdfPage: fc.option(fc.record({ number: fc.integer({ min: 1 }), label: nonBlankText })),
    isTyped: fc.boolean(),
  }),
  // Zero gives equal timestamps, whose order the digest must keep too.
  delayMs: fc.constantFrom(0, 0, 1, 86_400_000),
  copyBytes: fc.option(fc.uint8Array(), { freq: 2 }),
  corrections: fc.record({ journal: text, title: text }, { requiredKeys: [] }),
  isDone: fc.boolean(),
});

const libraryPlan = fc.record({
  workspaces: fc.array(
    fc.record({
      name: text,
      captures: fc.array(capturePlan),
      visits: fc.array(fc.record({ url: webUrl, title: text })),
      lastUrl: fc.option(webUrl),
      isRenamed: fc.boolean(),
      isDuplicated: fc.boolean(),
    }),
    { maxLength: 3 },
  ),
  settings: fc.record(
    {
      searchEngine: fc.constantFrom(...SEARCH_ENGINES),
      digestGroupBy: fc.constantFrom(...DIGEST_GROUPINGS),
      digestIncludeAnnotations: fc.boolean(),
      digestLinkToPassages: fc.boolean(),
      digestIncludeReferences: fc.boolean(),
      readerFontSize: fc.integer({ min: 13, max: 38 }),
    },
    { requiredKeys: [] },
  ),
});

async function applyCapturePlan(device, workspaceId, plan) {
  const { repository } = device;
  device.advanceClock(plan.delayMs);
  const capture = await addCapture(device, workspaceId, plan.fields);
  if (plan.copyBytes) await addSavedCopy(device, capture, plan.copyBytes);
  await repository.updateCapture(capture.id, { isDone: plan.isDone });
  const source = await repository.findSource(workspaceId, capture.pageUrl);
  await repository.correctSource(source.id, plan.corrections);
}

async function applyWorkspacePlan(device, plan, index) {
  const { repository } = device;
  const { id } = await repository.createWorkspace(`${index}:${plan.name}`);
  for (const capture of plan.captures) await applyCapturePlan(device, id, capture);
  for (const visit of plan.visits) await repository.upsertTrail(id, visit);
  await repository.setLastUrl(id, plan.lastUrl);

  const { items } = await repository.listSources(id, { cursor: null, limit: 3 });
  const keys = assignCitationKeys(items).map((source) => [source.id, source.citationKey]);
  await repository.setCitationKeys(Object.fromEntries(keys));

  if (plan.isRenamed) await repository.renameWorkspace(id, `${index}`.padEnd(60, 'é'));
  if (plan.isDuplicated) await repository.duplicateWorkspace(id);
}

/** Reads through the queries that screens use, which share no code with the export. */
async function readScreenData({ repository, getCurrentTime }) {
  const pagination = { cursor: null, limit: 1000 };
  const workspaces = [];
  for (const summary of await repository.listWorkspaces()) {
    const workspaceId = summary.id;
    const request = await createDigestRequest(repository, workspaceId, getCurrentTime());
    workspaces.push({
      summary,
      captures: await repository.listCaptures(
        { workspaceId, type: null, searchText: 'x' },
        pagination,
      ),
      sources: await repository.listSources(workspaceId, pagination),
      trail: await repository.listTrail(workspaceId, ''),
      localFiles: await repository.listLocalFiles(workspaceId),
      digest: await buildDigest(repository, request),
    });
  }
  return { workspaces, settings: await repository.getSettings() };
}

test('back up, delete all and import gives the same data and the same digests', async () => {
  const property = fc.asyncProperty(libraryPlan, async ({ workspaces, settings }) => {
    const device = await createDevice();
    for (const [index, plan] of workspaces.entries()) await applyWorkspacePlan(device, plan, index);
    await device.repository.setSettings(settings);
    await deleteOrphanedData(device);
    const expected = [await readData(device), await readScreenData(device)];

    const bytes = await createBackupBytes(device);
    await deleteAllData(device);
    await importBytes(device, bytes);

    expect([await readData(device), await readScreenData(device)]).toEqual(expected);
  });
  await fc.assert(property, { seed: 20270107, numRuns: 40 });
});
