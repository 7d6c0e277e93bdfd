import fc from 'fast-check';

import { CAPTURE_TYPES } from '../../../src/lib/models/capture';
import { createLibrary } from './library';
import { createCopyFields } from './records';

const URLS = [
  'https://example.org/a',
  'https://example.org/a/#results',
  'https://example.org/a?utm_source=mail',
  'https://example.org/b',
  'https://example.com/%E6%B0%B4',
];

const WORKSPACE_OPERATIONS = {
  createWorkspace: ({ repository, index }) => repository.createWorkspace(`Topic ${index}`),
  renameWorkspace: ({ repository, workspaceId, index }) =>
    repository.renameWorkspace(workspaceId, `Renamed ${index}`),
  duplicateWorkspace: ({ repository, workspaceId }) => repository.duplicateWorkspace(workspaceId),
  async replaceWorkspace({ repository, workspaceId, index }) {
    await repository.createWorkspace(`Topic ${index}`);
    await repository.deleteWorkspace(workspaceId);
  },
  addCapture: ({ addCapture, workspaceId, url, type, text, index }) =>
    addCapture({ workspaceId, pageUrl: url, type, quote: `${index} ${text}` }),
  upsertTrail: ({ repository, workspaceId, url, text }) =>
    repository.upsertTrail(workspaceId, { url, title: text }),
  restoreTrail: async ({ repository, workspaceId }) =>
    repository.restoreTrailEntries(await repository.clearTrail(workspaceId)),
  setSettings: ({ repository, workspaceId }) =>
    repository.setSettings({ searchEngine: 'bing', lastWorkspaceId: workspaceId }),
  deleteOrphans: ({ repository }) => repository.deleteOrphans(),
};

const CAPTURE_OPERATIONS = {
  updateCapture: ({ repository, capture, type, text }) =>
    repository.updateCapture(capture.id, { type, annotation: text }),
  moveCapture: ({ repository, capture, workspaceId }) =>
    repository.moveCaptures([capture.id], workspaceId),
  deleteCapture: ({ repository, capture }) => repository.deleteCaptures([capture.id]),
  restoreCapture: async ({ repository, capture }) =>
    repository.restoreCaptures(await repository.deleteCaptures([capture.id])),
  addSavedCopy: ({ repository, capture: { id, workspaceId, pageUrl } }) =>
    repository.addSavedCopy(createCopyFields(workspaceId, { url: pageUrl }), [id]),
  async correctSource({ repository, capture, text }) {
    const source = await repository.findSource(capture.workspaceId, capture.pageUrl);
    await repository.correctSource(source.id, { journal: text });
  },
};

const OPERATIONS = { ...WORKSPACE_OPERATIONS, ...CAPTURE_OPERATIONS };

/** Sequences of writes. The clock often stands still and sometimes goes back. */
export const stepsArbitrary = fc.array(
  fc.record({
    name: fc.oneof(
      { weight: 2, arbitrary: fc.constant('addCapture') },
      { weight: 3, arbitrary: fc.constantFrom(...Object.keys(OPERATIONS)) },
    ),
    delayMs: fc.constantFrom(0, 0, 0, 1, 60_000, -1000),
    workspaceIndex: fc.nat(20),
    captureIndex: fc.nat(100),
    url: fc.constantFrom(...URLS),
    type: fc.constantFrom(...CAPTURE_TYPES),
    text: fc.string({ unit: 'grapheme' }),
  }),
  { maxLength: 60, size: 'max' },
);

export async function createLibraryFromSteps(steps) {
  const library = await createLibrary();
  for (const [index, step] of steps.entries()) {
    library.advanceClock(step.delayMs);
    const workspaces = await library.repository.listWorkspaces();
    const captures = await library.listCaptures({ workspaceId: null });
    const workspaceId = workspaces[step.workspaceIndex % workspaces.length].id;
    const capture = captures[step.captureIndex % captures.length];
    if (!capture && step.name in CAPTURE_OPERATIONS) continue;
    await OPERATIONS[step.name]({ ...library, ...step, index, workspaceId, capture });
  }
  return library;
}
