import { formatReference } from '../lib/citations/formatReference';
import { createCaptureEntries, type DigestEntry, type DigestOptions } from '../lib/digest/entries';
import { formatDigest } from '../lib/digest/formatDigest';
import { sumCaptureCounts, type Capture, type CaptureCounts } from '../lib/models/capture';
import type { Workspace } from '../lib/models/workspace';
import type { Repository } from '../services/repository';
import type { Pagination, ResultPage } from '../services/repository/pagination';

const BUILD_PAGE_SIZE = 1000;

/** What the preview, Copy and Export of one digest share. */
export interface DigestRequest {
  workspace: Workspace;
  counts: CaptureCounts;
  options: DigestOptions;
  generatedAt: Date;
}

interface DigestCursor {
  section: 'captures' | 'references';
  sectionCursor: string | null;
  precedingCapture?: Capture;
}

interface SectionPage {
  entries: DigestEntry[];
  next: DigestCursor | null;
}

export async function createDigestRequest(
  repository: Repository,
  workspaceId: string,
  generatedAt: Date,
): Promise<DigestRequest> {
  const [workspace, counts, options] = await Promise.all([
    repository.getWorkspace(workspaceId),
    repository.countsByType(workspaceId),
    repository.getSettings(),
  ]);
  if (!workspace) throw new Error(`No workspace has the id ${workspaceId}`);
  return { workspace, counts, options, generatedAt };
}

async function loadCaptureSection(
  repository: Repository,
  { workspace, options }: DigestRequest,
  pagination: Pagination,
  precedingCapture: Capture | undefined,
): Promise<SectionPage> {
  const grouping = options.digestGroupBy;
  const { items, nextCursor } = await repository.listDigestCaptures(
    workspace.id,
    grouping,
    pagination,
  );
  const entries = createCaptureEntries(items, grouping, precedingCapture);
  if (nextCursor !== null) {
    return {
      entries,
      next: { section: 'captures', sectionCursor: nextCursor, precedingCapture: items.at(-1) },
    };
  }
  if (!options.digestIncludeReferences) return { entries, next: null };
  return { entries, next: { section: 'references', sectionCursor: null } };
}

async function loadReferenceSection(
  repository: Repository,
  { workspace }: DigestRequest,
  pagination: Pagination,
): Promise<SectionPage> {
  const { items, nextCursor } = await repository.listSources(workspace.id, pagination);
  const entries = items.map((source): DigestEntry => ({
    key: source.id,
    kind: 'reference',
    text: formatReference(source),
  }));
  if (pagination.cursor === null) {
    entries.unshift({ key: 'references', kind: 'heading', text: 'References' });
  }
  if (nextCursor === null) return { entries, next: null };
  return { entries, next: { section: 'references', sectionCursor: nextCursor } };
}

/** Loads about `limit` entries: headings do not count towards it. */
export async function loadDigestPage(
  repository: Repository,
  request: DigestRequest,
  { cursor, limit }: Pagination,
): Promise<ResultPage<DigestEntry>> {
  const position: DigestCursor =
    cursor === null ? { section: 'captures', sectionCursor: null } : JSON.parse(cursor);
  const pagination = { cursor: position.sectionCursor, limit };
  const { entries, next } =
    position.section === 'captures'
      ? await loadCaptureSection(repository, request, pagination, position.precedingCapture)
      : await loadReferenceSection(repository, request, pagination);
  if (cursor === null) {
    const { workspace, generatedAt, counts } = request;
    entries.unshift({
      key: 'header',
      kind: 'header',
      workspaceName: workspace.name,
      generatedAt,
      counts,
    });
  }
  return { items: entries, nextCursor: next && JSON.stringify(next) };
}

/** Returns the whole digest as Markdown. `onProgress` receives values from 0 to 1. */
export async function buildDigest(
  repository: Repository,
  request: DigestRequest,
  onProgress?: (progress: number) => void,
): Promise<string> {
  const entries: DigestEntry[] = [];
  let cursor: string | null = null;
  do {
    const page = await loadDigestPage(repository, request, { cursor, limit: BUILD_PAGE_SIZE });
    entries.push(...page.items);
    cursor = page.nextCursor;
    if (cursor !== null)
      onProgress?.(Math.min(1, entries.length / sumCaptureCounts(request.counts)));
  } while (cursor !== null);
  return formatDigest(entries, request.options);
}
