import { Parser } from 'commonmark';

import { createCaptureEntries } from '../../../src/lib/digest/entries';
import { formatDigest } from '../../../src/lib/digest/formatDigest';
import { DEFAULT_SETTINGS } from '../../../src/lib/models/settings';

export const GENERATED_AT = new Date(2027, 0, 7, 14, 5);

export function createCapture(overrides = {}) {
  return {
    id: 'capture-1',
    workspaceId: 'workspace-1',
    quote: 'A quote',
    annotation: '',
    type: 'insight',
    pageTitle: 'Levy study',
    pageUrl: 'https://example.org/levy',
    anchor: null,
    textFragment: null,
    pdfPage: null,
    isTyped: false,
    isDone: false,
    savedCopyId: null,
    capturedAt: GENERATED_AT.toISOString(),
    updatedAt: GENERATED_AT.toISOString(),
    ...overrides,
  };
}

/** Formats a digest with one capture for each item of `captureOverrides`. */
export function formatTestDigest(
  captureOverrides,
  { workspaceName = 'Climate policy', ...settings } = {},
) {
  const options = { ...DEFAULT_SETTINGS, ...settings };
  const captures = captureOverrides.map(createCapture);
  const counts = { insight: 0, source_fact: 0, question: 0, action: 0 };
  for (const { type } of captures) counts[type] += 1;
  const header = {
    key: 'header',
    kind: 'header',
    workspaceName,
    generatedAt: GENERATED_AT,
    counts,
  };
  return formatDigest(
    [header, ...createCaptureEntries(captures, options.digestGroupBy, undefined)],
    options,
  );
}

function listChildren(node) {
  const children = [];
  for (let child = node.firstChild; child; child = child.next) children.push(child);
  return children;
}

/** Any inline node but text, a hard break or a link appears as `<its type>`. */
function readText(node) {
  return listChildren(node)
    .map((child) => {
      if (child.type === 'text') return child.literal;
      if (child.type === 'linebreak') return '\n';
      return child.type === 'link' ? readText(child) : `<${child.type}>`;
    })
    .join('');
}

/** Parses `markdown` with the CommonMark reference parser into its top-level blocks. */
export function parseBlocks(markdown) {
  return listChildren(new Parser().parse(markdown)).map((block) => ({
    type: block.type,
    text: readText(block),
    links: listChildren(block)
      .filter((child) => child.type === 'link')
      .map((link) => ({ text: readText(link), url: link.destination })),
  }));
}
