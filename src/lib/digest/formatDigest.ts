import { createPassageLink, createSourceLink } from '../captureLinks';
import { formatDate, formatDateTime } from '../dates';
import {
  CAPTURE_TYPE_LABELS,
  CAPTURE_TYPES,
  formatSourceTitle,
  type Capture,
  type CaptureCounts,
} from '../models/capture';
import { parseLocalFileUrl } from '../urls';
import type { DigestEntry, DigestOptions } from './entries';
import {
  escapeHeading,
  escapeParagraphs,
  formatLink,
  LINE_BREAK_PATTERN,
  type EscapeOptions,
} from './escapeMarkdown';

export const QUOTE_PREFIX = '> ';

type FormatOptions = DigestOptions & EscapeOptions;

function formatSummary(counts: CaptureCounts): string {
  return CAPTURE_TYPES.map((type) => `${CAPTURE_TYPE_LABELS[type].plural}: ${counts[type]}`).join(
    ' · ',
  );
}

function formatQuote(quote: string): string {
  return QUOTE_PREFIX + quote.split(LINE_BREAK_PATTERN).join(`\n${QUOTE_PREFIX}`);
}

/** A local file has no link, so its name follows the title unless the two are the same. */
function describeSource(capture: Capture): string {
  const title = formatSourceTitle(capture);
  const fileName = parseLocalFileUrl(capture.pageUrl)?.fileName;
  return fileName && fileName !== capture.pageTitle ? `${title} (${fileName})` : title;
}

function formatSourceLine(capture: Capture, options: FormatOptions): string {
  const url = options.digestLinkToPassages ? createPassageLink(capture) : createSourceLink(capture);
  const link = formatLink(describeSource(capture), url, options);
  const typedLabel = capture.isTyped ? ' (typed)' : '';
  const doneLabel = capture.type === 'action' && capture.isDone ? ' (done)' : '';
  return `Source: ${link} — captured ${formatDate(capture.capturedAt)}${typedLabel}${doneLabel}`;
}

function formatCapture(capture: Capture, options: FormatOptions): string[] {
  const blocks: string[] = [];
  const annotation = capture.annotation.trim();
  if (options.digestGroupBy === 'source') {
    blocks.push(`**${CAPTURE_TYPE_LABELS[capture.type].singular}**`);
  }
  blocks.push(formatQuote(capture.quote));
  if (options.digestIncludeAnnotations && annotation) {
    blocks.push(escapeParagraphs(`Note: ${annotation}`, options));
  }
  blocks.push(formatSourceLine(capture, options));
  return blocks;
}

/** Returns the Markdown blocks of `entry`. Only a quote's block starts with `QUOTE_PREFIX`. */
export function formatEntry(entry: DigestEntry, options: FormatOptions): string[] {
  switch (entry.kind) {
    case 'header':
      return [
        `# ${escapeHeading(entry.workspaceName, options)}`,
        `Generated ${formatDateTime(entry.generatedAt)}`,
        formatSummary(entry.counts),
      ];
    case 'heading':
      return [`## ${escapeHeading(entry.text, options)}`];
    case 'capture':
      return formatCapture(entry.capture, options);
    case 'reference':
      return [escapeParagraphs(entry.text, options)];
  }
}

export function formatDigest(entries: DigestEntry[], digestOptions: DigestOptions): string {
  // Quotes are verbatim, and a `[label]: url` line in one defines a link for the whole document.
  const hasLinkDefinitions = entries.some(
    (entry) => entry.kind === 'capture' && entry.capture.quote.includes(']:'),
  );
  const options = { ...digestOptions, hasLinkDefinitions };
  return `${entries.flatMap((entry) => formatEntry(entry, options)).join('\n\n')}\n`;
}

/** Formats captures as digest items without the digest's header, for the clipboard. */
export function formatCaptures(captures: Capture[], options: DigestOptions): string {
  const entries = captures.map((capture): DigestEntry => ({
    key: capture.id,
    kind: 'capture',
    capture,
  }));
  return formatDigest(entries, options);
}
