import type { CaptureCounts } from './capture';

export const MAX_WORKSPACE_NAME_LENGTH = 60;

export interface Workspace {
  id: string;
  name: string;
  createdAt: string;
  updatedAt: string;
  lastUrl: string | null;
}

export interface WorkspaceSummary extends Workspace {
  captureCounts: CaptureCounts;
  trailCount: number;
}
