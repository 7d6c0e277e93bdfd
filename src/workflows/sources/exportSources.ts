import { assignCitationKeys } from '../../lib/citations/citationKeys';
import type { ExportFormat } from '../../lib/citations/exportFormats';
import { createExportFileName } from '../../lib/fileNames';
import type { Source } from '../../lib/models/source';
import type { AppServices } from '../../services';
import type { Repository } from '../../services/repository';
import type { ResultPage } from '../../services/repository/pagination';
import type { TextExport } from '../shareText';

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
  { repository, getCurrentTime }: Pick<AppServices, 'repository' | 'getCurrentTime'>,
  workspaceId: string,
  { extension, mimeType, formatSources }: ExportFormat,
): Promise<TextExport> {
  const sources = await listAllSources(repository, workspaceId);
  const keyedSources = assignCitationKeys(sources);
  const newKeys = keyedSources
    .filter((_, index) => sources[index]?.citationKey === null)
    .map(({ id, citationKey }) => [id, citationKey]);
  if (newKeys.length > 0) await repository.setCitationKeys(Object.fromEntries(newKeys));

  const name = (await repository.getWorkspace(workspaceId))?.name ?? '';
  const fileName = createExportFileName({
    name,
    kind: 'sources',
    date: getCurrentTime(),
    extension,
  });
  return { fileName, mimeType, text: formatSources(keyedSources) };
}
