import { useCallback } from 'react';

import type { CaptureCounts } from '../lib/models/capture';
import type { Workspace, WorkspaceSummary } from '../lib/models/workspace';
import { useServices } from './appContext';
import { useQuery, type Query } from './useQuery';

export function useWorkspace(workspaceId: string): Query<Workspace | null> {
  const { repository } = useServices();
  return useQuery(
    'workspaces',
    useCallback(() => repository.getWorkspace(workspaceId), [repository, workspaceId]),
  );
}

export function useCaptureCounts(workspaceId: string): Query<CaptureCounts> {
  const { repository } = useServices();
  return useQuery(
    'captures',
    useCallback(() => repository.countsByType(workspaceId), [repository, workspaceId]),
  );
}

export function useWorkspaces(): Query<WorkspaceSummary[]> {
  const { repository } = useServices();
  return useQuery(
    'workspaces',
    useCallback(() => repository.listWorkspaces(), [repository]),
  );
}
