import type { AppServices } from '../services';
import { deleteAllFiles } from './archiveCleanup';

/** Rows go first: if that write fails, every saved copy still has its file. */
export async function deleteAllData(
  services: Pick<AppServices, 'repository' | 'archive' | 'exports' | 'siteData'>,
): Promise<void> {
  await services.repository.deleteAll();
  await Promise.all([
    deleteAllFiles(services.archive),
    deleteAllFiles(services.exports),
    services.siteData.clear(),
  ]);
}
