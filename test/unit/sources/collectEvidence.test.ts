import { randomBytes } from 'node:crypto';

import type { CaptureDraft } from '../../../src/lib/models/capture';
import type { OpenDocument } from '../../../src/lib/models/openDocument';
import { MAX_PDF_BYTES, type DocumentFormat } from '../../../src/lib/models/savedCopy';
import type { PageHandlers } from '../../../src/protocol/requests';
import { collectEvidence, prefetchEvidence } from '../../../src/workflows/sources/collectEvidence';
import { ARTICLE_METADATA } from '../../fixtures/sources';
import { createWorkflowContext, PAGE_URL, type WorkflowContext } from './workflowContext';

let context: WorkflowContext;
beforeEach(async () => {
  context = await createWorkflowContext();
});
afterEach(() => context.repository.close());

/** A document that rejects each request for which `handlers` has no entry. */
function createDocument(format: DocumentFormat, handlers: Partial<PageHandlers>): OpenDocument {
  const connection = {
    sendRequest: jest.fn(async (method, params) => handlers[method](params)),
    evaluateScript: jest.fn(),
    subscribe: jest.fn(),
  };
  return { url: PAGE_URL, title: 'Levy', savedCopyId: null, format, connection };
}

function createPage(html: string) {
  return createDocument('html', {
    extractMetadata: () => ARTICLE_METADATA,
    extractCopy: () => ({ html }),
  });
}

function createPdf(bytes: Buffer, totalBytes = bytes.length) {
  return createDocument('pdf', {
    readPdfChunk: ({ offset, length }) => ({
      base64: bytes.toString('base64', offset, offset + length),
      totalBytes,
    }),
  });
}

/** Saves a capture, and returns the bytes of the copy that it ends up with, or null. */
async function captureQuote(document: OpenDocument, quote: string, fields?: Partial<CaptureDraft>) {
  const capture = await context.addCapture(quote, fields);
  await collectEvidence(context, document, capture);
  const { savedCopyId } = (await context.repository.getCapture(capture.id))!;
  const copy = savedCopyId && (await context.repository.getSavedCopy(savedCopyId));
  return copy ? Buffer.from(context.archive.files.get(copy.fileId)!) : null;
}

async function getMetadata() {
  return (await context.repository.findSource(context.workspaceId, PAGE_URL))!.metadata;
}

describe('metadata', () => {
  test('is stored with the first capture', async () => {
    await captureQuote(createPage('Rates fell.'), 'Rates fell.');
    expect(await getMetadata()).toEqual(ARTICLE_METADATA);
  });

  test('is read with the next capture when the first attempt failed', async () => {
    await captureQuote(createDocument('html', {}), 'Rates fell.');
    await captureQuote(createPage('Rates rose.'), 'Rates rose.');
    expect(await getMetadata()).toEqual(ARTICLE_METADATA);
  });
});

describe('a web page', () => {
  const HTML = '<p>Rates <b>fell</b>.</p><p>R&amp;D\nrose.</p>';

  test('is not asked again for a quote that its copy contains', async () => {
    await captureQuote(createPage(HTML), 'Rates fell.');
    const page = createPage(HTML);
    expect(String(await captureQuote(page, 'R&D rose.'))).toBe(HTML);
    expect(page.connection.sendRequest).not.toHaveBeenCalled();
  });

  test('gets one copy for captures in quick succession', async () => {
    const page = createPage(HTML);
    await Promise.all([captureQuote(page, 'Rates fell.'), captureQuote(page, 'R&D rose.')]);
    expect(context.archive.files.size).toBe(1);
  });

  test('gets a second copy after it changed, and keeps the first', async () => {
    await captureQuote(createPage(HTML), 'Rates fell.');
    await captureQuote(createPage('Rates doubled.'), 'Rates doubled.');
    const contents = [...context.archive.files.values()].map((bytes) => String(Buffer.from(bytes)));
    expect(contents).toEqual([HTML, 'Rates doubled.']);
  });

  test('gets a new copy when the old one has the same words in another context', async () => {
    await captureQuote(createPage(HTML), 'Rates fell.');
    const anchor = { exact: 'fell', prefix: 'Exports ', suffix: '.' };
    expect(String(await captureQuote(createPage('Exports fell.'), 'fell', { anchor }))).toBe(
      'Exports fell.',
    );
  });

  test('gets a new copy when the file of the old one is missing', async () => {
    await captureQuote(createPage(HTML), 'Rates fell.');
    context.archive.files.clear();
    expect(String(await captureQuote(createPage(HTML), 'R&D rose.'))).toBe(HTML);
  });

  test('is not evidence for a typed quote', async () => {
    expect(
      await captureQuote(createPage(HTML), 'Typed', { isTyped: true, anchor: null }),
    ).toBeNull();
  });

  test('on a full disk leaves the capture without a copy, and no partial file', async () => {
    context.archive.freeByteCount = 1;
    expect(await captureQuote(createPage(HTML), 'Rates fell.')).toBeNull();
    expect(context.archive.getOpenWriterCount()).toBe(0);
  });

  test('leaves no file when its workspace is deleted during the extraction', async () => {
    const page = createDocument('html', {
      async extractCopy() {
        await context.repository.deleteWorkspace(context.workspaceId);
        return { html: HTML };
      },
    });
    await collectEvidence(context, page, await context.addCapture('Rates fell.'));
    expect(context.archive.files.size).toBe(0);
  });
});

describe('prefetched evidence', () => {
  /** Prefetches from a page that then navigates away. */
  async function prefetchAndLeave() {
    const page = createPage('Rates fell.');
    const capture = await context.addCapture('Rates fell.');
    const sendRequest = jest.mocked(page.connection.sendRequest);
    prefetchEvidence(context, page, capture);
    while (sendRequest.mock.calls.length < 2) await new Promise(setImmediate);
    sendRequest.mockRejectedValue(new Error('The connection is closed'));
    return { page, capture };
  }

  test('is stored although the page has been left', async () => {
    const { page, capture } = await prefetchAndLeave();
    await collectEvidence(context, page, capture);
    expect(await getMetadata()).toEqual(ARTICLE_METADATA);
    expect(context.archive.files.size).toBe(1);
  });

  test('is not stored before Save', async () => {
    await prefetchAndLeave();
    expect((await getMetadata()).doi).toBe('');
    expect(context.archive.files.size).toBe(0);
  });
});

describe('a PDF', () => {
  const BYTES = randomBytes(2_500_000);

  test('is copied byte for byte across chunks', async () => {
    expect((await captureQuote(createPdf(BYTES), 'Rates fell.'))?.equals(BYTES)).toBe(true);
  });

  test('is stored once when it is opened again unchanged', async () => {
    await captureQuote(createPdf(BYTES), 'Rates fell.');
    expect(await captureQuote(createPdf(BYTES), 'Rates rose.')).not.toBeNull();
    expect(context.archive.files.size).toBe(1);
  });

  test('gets a second copy when one byte changed at the same address', async () => {
    const changedBytes = Buffer.from(BYTES);
    changedBytes[BYTES.length - 1] ^= 1;
    await captureQuote(createPdf(BYTES), 'Rates fell.');
    await captureQuote(createPdf(changedBytes), 'Rates rose.');
    expect(context.archive.files.size).toBe(2);
  });

  test('above the size limit gets no copy', async () => {
    expect(await captureQuote(createPdf(BYTES, MAX_PDF_BYTES + 1), 'Rates fell.')).toBeNull();
  });

  test('that arrives incomplete gets no copy', async () => {
    expect(await captureQuote(createPdf(BYTES, BYTES.length + 1), 'Rates fell.')).toBeNull();
  });
});
