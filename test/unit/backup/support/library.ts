import { randomUUID } from 'node:crypto';

import { createDevice } from './device';

export function addCapture({ repository }, workspaceId, fields = {}) {
  return repository.addCapture({
    id: randomUUID(),
    workspaceId,
    quote: 'emissions fell by 12%',
    annotation: 'check the baseline year',
    type: 'insight',
    pageTitle: 'Levy study',
    pageUrl: 'https://example.org/levy',
    anchor: { exact: 'emissions fell by 12%', prefix: 'After the levy, ', suffix: '.' },
    textFragment: 'emissions%20fell',
    pdfPage: null,
    isTyped: false,
    savedCopyId: null,
    ...fields,
  });
}

export function addSavedCopy({ repository, archive }, capture, bytes, fields = {}) {
  const copy = {
    workspaceId: capture.workspaceId,
    url: capture.pageUrl,
    title: capture.pageTitle,
    format: 'html',
    fileId: randomUUID(),
    byteCount: bytes.length,
    ...fields,
  };
  archive.files.set(copy.fileId, new Uint8Array(bytes));
  return repository.addSavedCopy(copy, [capture.id]);
}

/** A device with one record of each kind. */
export async function createUsedDevice(copyBytes = Buffer.from('<p>emissions fell by 12%</p>')) {
  const device = await createDevice();
  const workspace = await device.repository.createWorkspace('Climate policy');
  const capture = await addCapture(device, workspace.id);
  const savedCopy = await addSavedCopy(device, capture, copyBytes);
  await device.repository.upsertTrail(workspace.id, { url: capture.pageUrl, title: 'Levy study' });
  await device.repository.setSettings({ searchEngine: 'bing', lastWorkspaceId: workspace.id });
  return { device, workspace, capture, savedCopy };
}
