import { randomUUID } from 'node:crypto';

import { createLocalFileUrl } from '../../../src/lib/urls';

export const START_TIME = '2027-01-07T14:05:00.000Z';
export const PAGE_URL = 'https://example.org/levy';
export const WHOLE_LIST = { cursor: null, limit: 100_000 };

export const EMPTY_METADATA = {
  title: '',
  authors: [],
  date: '',
  journal: '',
  publisher: '',
  volume: '',
  issue: '',
  pages: '',
  doi: '',
};

export function createDraft(workspaceId, fields = {}) {
  const id = randomUUID();
  return {
    id,
    workspaceId,
    quote: `Quote ${id}`,
    annotation: '',
    type: 'insight',
    pageTitle: 'Levy study',
    pageUrl: PAGE_URL,
    anchor: null,
    textFragment: null,
    pdfPage: null,
    isTyped: false,
    savedCopyId: null,
    ...fields,
  };
}

export function createCaptureRecord(workspaceId, fields = {}) {
  const captureFields = { isDone: false, capturedAt: START_TIME, updatedAt: START_TIME };
  return createDraft(workspaceId, { ...captureFields, ...fields });
}

export function createWorkspaceRecord(name, fields = {}) {
  const times = { createdAt: START_TIME, updatedAt: START_TIME, renamedAt: null };
  return { id: randomUUID(), name, lastUrl: null, ...times, ...fields };
}

export function createTrailRecord(workspaceId, url, fields = {}) {
  const visits = { firstVisitedAt: START_TIME, lastVisitedAt: START_TIME, visitCount: 1 };
  return { id: randomUUID(), workspaceId, url, visitedUrl: url, title: url, ...visits, ...fields };
}

export function createCopyFields(workspaceId, fields = {}) {
  const file = { format: 'html', fileId: randomUUID(), byteCount: 1000 };
  return { workspaceId, url: PAGE_URL, title: 'Levy study', ...file, ...fields };
}

export function createLocalFileFields(workspaceId) {
  const fileId = randomUUID();
  const url = createLocalFileUrl({ fileId, fileName: 'report.pdf' });
  return createCopyFields(workspaceId, { url, fileId, format: 'pdf' });
}
