import { CAPTURE_TYPE_LABELS, type Capture, type CaptureCounts } from '../models/capture';
import type { DigestGrouping, Settings } from '../models/settings';
import { normalizeUrl } from '../urls';

export type DigestOptions = Pick<
  Settings,
  'digestGroupBy' | 'digestIncludeAnnotations' | 'digestLinkToPassages' | 'digestIncludeReferences'
>;

/** One row of a digest. The preview renders a window of these; Copy and Export join them all. */
export type DigestEntry = { key: string } & (
  | { kind: 'header'; workspaceName: string; generatedAt: Date; counts: CaptureCounts }
  | { kind: 'heading'; text: string }
  | { kind: 'capture'; capture: Capture }
  | { kind: 'reference'; text: string }
);

function isSameGroup(first: Capture, second: Capture, grouping: DigestGrouping): boolean {
  if (grouping === 'type') return first.type === second.type;
  return (
    first.pageUrl === second.pageUrl || normalizeUrl(first.pageUrl) === normalizeUrl(second.pageUrl)
  );
}

/**
 * Returns an entry for each of `captures`, which are in digest order, with a heading wherever a
 * group starts. `precedingCapture` is the last capture of the previous page.
 */
export function createCaptureEntries(
  captures: Capture[],
  grouping: DigestGrouping,
  precedingCapture: Capture | undefined,
): DigestEntry[] {
  return captures.flatMap((capture, index): DigestEntry[] => {
    const entry: DigestEntry = { key: capture.id, kind: 'capture', capture };
    const previousCapture = index === 0 ? precedingCapture : captures[index - 1];
    if (previousCapture && isSameGroup(previousCapture, capture, grouping)) return [entry];
    const text = grouping === 'type' ? CAPTURE_TYPE_LABELS[capture.type].plural : capture.pageTitle;
    return [{ key: `heading-${capture.id}`, kind: 'heading', text }, entry];
  });
}
