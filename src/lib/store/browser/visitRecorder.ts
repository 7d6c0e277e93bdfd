import type { Repository } from '../../../services/repository';
import type { Visit } from '../../../services/repository/trail';
import { getPageKey } from '../../urls';

/** A page that animates its title would otherwise write to the database for as long as it is open. */
const MAX_TITLE_UPDATE_COUNT = 5;

/** Writes a workspace's trail and last URL. */
export interface VisitRecorder {
  recordVisit(visit: Visit): void;
  /** Follows a change of title or fragment without counting a visit. */
  updateVisit(visit: Visit): void;
  saveLastUrl(url: string | null): void;
}

export function createVisitRecorder(
  repository: Repository,
  workspaceId: string,
  onWriteFailure: () => void,
): VisitRecorder {
  let latestVisit: Visit | null = null;
  let titleUpdateCount = 0;
  let savedLastUrl: string | null | undefined;

  function saveLastUrl(url: string | null): void {
    if (url === savedLastUrl) return;
    savedLastUrl = url;
    repository.setLastUrl(workspaceId, url).catch(onWriteFailure);
  }

  return {
    saveLastUrl,

    recordVisit(visit) {
      latestVisit = visit;
      titleUpdateCount = 0;
      repository.upsertTrail(workspaceId, visit).catch(onWriteFailure);
      saveLastUrl(visit.url);
    },

    updateVisit({ url, title }) {
      if (!latestVisit || getPageKey(url) !== getPageKey(latestVisit.url)) return;
      saveLastUrl(url);
      if (!title || title === latestVisit.title) return;
      if (++titleUpdateCount > MAX_TITLE_UPDATE_COUNT) return;
      latestVisit = { ...latestVisit, title };
      repository.setTrailTitle(workspaceId, latestVisit).catch(onWriteFailure);
    },
  };
}
