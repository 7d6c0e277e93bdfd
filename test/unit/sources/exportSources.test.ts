import { EXPORT_FORMATS } from '../../../src/lib/citations/exportFormats';
import { exportSources } from '../../../src/workflows/sources/exportSources';
import { ARTICLE_METADATA } from '../../fixtures/sources';
import { createWorkflowContext, PAGE_URL, type WorkflowContext } from './workflowContext';

const CSL_JSON = EXPORT_FORMATS.find(({ label }) => label === 'CSL-JSON')!;

let context: WorkflowContext;
beforeEach(async () => {
  context = await createWorkflowContext();
});
afterEach(() => context.repository.close());

async function exportKeys() {
  const { text } = await exportSources(context, context.workspaceId, CSL_JSON);
  return JSON.parse(text).map(({ id }) => id);
}

test('the file is named after the workspace and the date', async () => {
  const { fileName } = await exportSources(context, context.workspaceId, CSL_JSON);
  expect(fileName).toBe('water-policy-sources-2027-01-07.json');
});

test('a key survives a correction of its source', async () => {
  await context.addCapture('Rates fell.');
  await exportKeys();
  const source = await context.repository.findSource(context.workspaceId, PAGE_URL);
  await context.repository.correctSource(source!.id, ARTICLE_METADATA);
  expect(await exportKeys()).toEqual(['examplelevy']);
});

test('keys stay unique when a deleted capture is restored', async () => {
  const capture = await context.addCapture('Rates fell.');
  await exportKeys();
  const deletedCaptures = await context.repository.deleteCaptures([capture.id]);
  await context.addCapture('Rates rose.', { pageUrl: `${PAGE_URL}/2` });
  await exportKeys();
  await context.repository.restoreCaptures(deletedCaptures);
  expect(new Set(await exportKeys()).size).toBe(2);
});
