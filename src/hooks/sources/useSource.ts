import { useCallback } from 'react';

import type { Capture } from '../../lib/models/capture';
import type { Source } from '../../lib/models/source';
import { useServices } from '../appContext';
import { useQuery, type Query } from '../useQuery';

export function useSource(sourceId: string): Query<Source | null> {
  const { repository } = useServices();
  return useQuery(
    'sources',
    useCallback(() => repository.getSource(sourceId), [repository, sourceId]),
  );
}

export function useCaptureSource({ workspaceId, pageUrl }: Capture): Query<Source | null> {
  const { repository } = useServices();
  return useQuery(
    'sources',
    useCallback(
      () => repository.findSource(workspaceId, pageUrl),
      [repository, workspaceId, pageUrl],
    ),
  );
}
