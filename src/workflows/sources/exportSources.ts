import { assignCitationKeys } from '../../lib/citations/citationKeys';
import type { ExportFormat } from '../../lib/citations/exportFormats';
import type { Source } from '../../lib/models/source';
import type { Repository } from '../../services/repository';
import type { ResultPage } from '../../services/repository/pagination';

const PAGE_SIZE = 500;

async function listAllSources(repository: Repository, workspaceId: string): Promise<Source[]> {
  const sources: Source[] = [];
  let cursor: string | null = null;
  do {
    const page: ResultPage<Source> = await repository.listSources(workspaceId, {
      cursor,
      limit: PAGE_SIZE,
    });
    sources.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return sources;
}

/** Returns the workspace's bibliography. New keys are stored first, so later exports repeat them. */
export async function exportSources(
  repository: Repository,
  workspaceId: string,
  format: ExportFormat,
): Promise<string> {
  const sources = await listAllSources(repository, workspaceId);
  const keyedSources = assignCitationKeys(sources);
  const newKeys = keyedSources
    .filter((_, index) => sources[index]?.citationKey === null)
    .map(({ id, citationKey }) => [id, citationKey]);
  if (newKeys.length > 0) await repository.setCitationKeys(Object.fromEntries(newKeys));
  return format.formatSources(keyedSources);
}
