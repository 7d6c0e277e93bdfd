import { useCallback } from 'react';

import type { SavedCopy } from '../../lib/models/savedCopy';
import { useServices } from '../appContext';
import { useQuery, type Query } from '../useQuery';

export function useSavedCopy(savedCopyId: string | null): Query<SavedCopy | null> {
  const { repository } = useServices();
  return useQuery(
    'savedCopies',
    useCallback(
      async () => (savedCopyId ? repository.getSavedCopy(savedCopyId) : null),
      [repository, savedCopyId],
    ),
  );
}

/** The copies of the page at `url`, newest first. */
export function usePageCopies(workspaceId: string, url: string): Query<SavedCopy[]> {
  const { repository } = useServices();
  return useQuery(
    'savedCopies',
    useCallback(() => repository.listSavedCopies(workspaceId, url), [repository, workspaceId, url]),
  );
}
