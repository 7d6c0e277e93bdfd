import { useCallback } from 'react';

import type { Capture } from '../../lib/models/capture';
import type { CaptureFilter } from '../../services/repository/captures';
import { useServices } from '../appContext';
import { usePagedList, type PagedList } from '../usePagedList';

export function useCaptureList({
  workspaceId,
  type,
  searchText,
}: CaptureFilter): PagedList<Capture> {
  const { repository } = useServices();
  return usePagedList(
    'captures',
    useCallback(
      (pagination) => repository.listCaptures({ workspaceId, type, searchText }, pagination),
      [repository, searchText, type, workspaceId],
    ),
  );
}
