import { text as readBody } from 'node:stream/consumers';

import * as v from 'valibot';

import * as cMaps from '../../../src/generated/pdfCMaps';
import * as decoders from '../../../src/generated/pdfDecoders';
import * as fonts from '../../../src/generated/pdfFonts';
import { PDF_VIEWER_HTML } from '../../../src/generated/pdfViewer';
import { MAX_PDF_BYTES } from '../../../src/lib/models/savedCopy';
import {
  pdfMessageSchema,
  type PdfCommand,
  type PdfMessage,
  type PdfViewerConfig,
} from '../../../src/protocol/pdfViewer';
import { createCommandScript, embedViewerConfig } from '../../../src/protocol/pdfScripts';
import { createPdfListener } from '../../fixtures/pdfResponses';
import {
  BRIDGE_RECORDER_SCRIPT,
  expect,
  test as pageTest,
  type Site,
  type TestWebView,
} from '../support';

const ASSET_MODULES: Record<string, { ASSETS_JSON: string }> = {
  cMap: cMaps,
  font: fonts,
  decoder: decoders,
};

/** Passes each `pdfRead` to the test's server, which answers it in place of the app. */
const READ_RELAY_SCRIPT = `{
  const recordMessage = ReactNativeWebView.postMessage;
  ReactNativeWebView.postMessage = async (data) => {
    recordMessage(data);
    if (JSON.parse(data).kind !== 'pdfRead') return;
    const script = document.createElement('script');
    script.text = await (await fetch('/bridge', { method: 'POST', body: data })).text();
    document.head.append(script);
  };
}`;

/** A printed phrase, which must lie within one run of text. */
interface Phrase {
  page: number;
  text: string;
}

function createViewer(webView: TestWebView, site: Site) {
  let archiveFile: Buffer = Buffer.alloc(0);

  site.addRoute('/bridge', async (request, response) => {
    const { readId, resource } = JSON.parse(await readBody(request));
    const base64 =
      resource.kind === 'file'
        ? archiveFile.toString('base64', resource.offset, resource.offset + resource.length)
        : JSON.parse(ASSET_MODULES[resource.kind].ASSETS_JSON)[resource.name];
    response.end(createCommandScript({ kind: 'data', readId, base64 }));
  });

  async function loadViewer(file: PdfViewerConfig['file'], config?: Partial<PdfViewerConfig>) {
    const html = embedViewerConfig(PDF_VIEWER_HTML, {
      file,
      maxByteCount: MAX_PDF_BYTES,
      position: 1,
      ...config,
    });
    const bridge = `<script>${BRIDGE_RECORDER_SCRIPT}${READ_RELAY_SCRIPT}</script>`;
    await webView.navigate(site.serveFile('/viewer', html.replace('<style>', `${bridge}<style>`)));
    await webView.waitUntil(() => document.readyState === 'complete');
  }

  async function listMessages<Kind extends PdfMessage['kind']>(kind: Kind) {
    const messages = (await webView.listRawMessages()).filter((message) => message.kind === kind);
    return v.parse(v.array(pdfMessageSchema), messages) as Extract<PdfMessage, { kind: Kind }>[];
  }

  function waitForPage(pageNumber: number) {
    const selector = `[data-page-number="${pageNumber}"] .text-layer`;
    return webView.waitUntil((query) => document.querySelector(query) !== null, selector);
  }

  /** Stores the range of `phrase` in `window.phraseRange`, and returns its rectangle. */
  async function locatePhrase(phrase: Phrase): Promise<DOMRect> {
    await waitForPage(phrase.page);
    return webView.evaluate(({ page, text }) => {
      const spans = [...document.querySelectorAll(`[data-page-number="${page}"] span`)];
      const node = spans.find((span) => span.textContent.includes(text))!.firstChild as Text;
      const range = new Range();
      range.setStart(node, node.data.indexOf(text));
      range.setEnd(node, range.startOffset + text.length);
      Reflect.set(window, 'phraseRange', range);
      return range.getBoundingClientRect();
    }, phrase);
  }

  async function extendSelection(phrase: Phrase) {
    await locatePhrase(phrase);
    await webView.injectScript(
      'getSelection().extend(phraseRange.endContainer, phraseRange.endOffset)',
    );
  }

  return {
    listMessages,
    waitForPage,
    locatePhrase,
    extendSelection,

    waitForLinks: () => webView.waitUntil(() => document.querySelector('[role=link]') !== null),

    /** Does not wait for the file to open. */
    loadUrl: (url: string, config?: Partial<PdfViewerConfig>) =>
      loadViewer({ kind: 'remote', url }, config),

    async openPdf(file: Buffer, config?: Partial<PdfViewerConfig>) {
      const url = site.addRoute('/report.pdf', createPdfListener(file));
      await loadViewer({ kind: 'remote', url }, config);
      await webView.waitForMessage('ready');
    },

    async openArchiveFile(file: Buffer, name: string) {
      archiveFile = file;
      await loadViewer({ kind: 'archive', name, byteCount: file.length });
      await webView.waitForMessage('ready');
    },

    sendCommand: (command: PdfCommand) => webView.injectScript(createCommandScript(command)),

    /** Waits until the latest message of `kind` has the `expected` fields. */
    async waitForMessage(kind: PdfMessage['kind'], expected: Record<string, unknown> = {}) {
      await expect
        .poll(async () => (await listMessages(kind)).at(-1) ?? {}, { intervals: [20] })
        .toMatchObject({ kind, ...expected });
    },

    async selectText(first: Phrase, last = first) {
      await locatePhrase(first);
      await webView.injectScript(
        'getSelection().collapse(phraseRange.startContainer, phraseRange.startOffset)',
      );
      await extendSelection(last);
    },

    async clickPhrase(phrase: Phrase) {
      const { x, y, width, height } = await locatePhrase(phrase);
      await webView.clickMouse({ x: x + width / 2, y: y + height / 2 });
    },

    /** Lists the text of the ranges that are painted with the mark `name`. */
    listMarkedText: (name: string) =>
      webView.evaluate((mark) => [...(CSS.highlights.get(`ibid-${mark}`) ?? [])].map(String), name),
  };
}

export const test = pageTest.extend<{ viewer: ReturnType<typeof createViewer> }>({
  viewer: ({ webView, site }, provide) => provide(createViewer(webView, site)),
});

export { expect };
