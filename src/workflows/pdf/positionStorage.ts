import type { Repository } from '../../services/repository';

const SAVE_DEBOUNCE_MS = 400;

/** A storage failure is ignored: it must not keep the user from reading. */
export interface PositionStorage {
  loadPosition(url: string): Promise<number | null>;
  /** Writes once scrolling has paused. */
  savePosition(url: string, position: number): void;
  /** Writes the position that is waiting, if there is one. */
  flushPosition(): void;
}

export function createPositionStorage(
  repository: Repository,
  workspaceId: string,
): PositionStorage {
  let pending: { url: string; position: number } | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flushPosition(): void {
    clearTimeout(timer);
    if (!pending) return;
    repository.setReadingPosition(workspaceId, pending.url, pending.position).catch(() => {});
    pending = null;
  }

  return {
    loadPosition: (url) => repository.getReadingPosition(workspaceId, url).catch(() => null),
    savePosition(url, position) {
      pending = { url, position };
      clearTimeout(timer);
      timer = setTimeout(flushPosition, SAVE_DEBOUNCE_MS);
    },
    flushPosition,
  };
}
