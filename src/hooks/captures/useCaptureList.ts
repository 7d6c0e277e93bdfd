import { useCallback } from 'react';

import type { Capture } from '../../lib/models/capture';
import type { CaptureFilter } from '../../services/repository/captures';
import { useServices } from '../appContext';
import { usePagedList, type PagedList } from '../usePagedList';

export interface CaptureResult {
  id: string;
  capture: Capture;
  /** The filter that found the capture. While a query runs, this is still the previous one. */
  filter: CaptureFilter;
}

export function useCaptureList({
  workspaceId,
  type,
  searchText,
}: CaptureFilter): PagedList<CaptureResult> {
  const { repository } = useServices();
  return usePagedList(
    'captures',
    useCallback(
      async (pagination) => {
        const filter = { workspaceId, type, searchText };
        const { items, nextCursor } = await repository.listCaptures(filter, pagination);
        return { items: items.map((capture) => ({ id: capture.id, capture, filter })), nextCursor };
      },
      [repository, searchText, type, workspaceId],
    ),
  );
}
