import type { Workspace, WorkspaceSummary } from '../../lib/models/workspace';

export interface WorkspaceRepository {
  /** Ordered by `updatedAt`, newest first. The cost does not depend on the number of captures. */
  listWorkspaces(): Promise<WorkspaceSummary[]>;
  getWorkspace(id: string): Promise<Workspace | null>;
  /** Rejects with `DuplicateNameError` when `name` is taken. */
  createWorkspace(name: string): Promise<Workspace>;
  /** Rejects with `DuplicateNameError` when another workspace has `name`. */
  renameWorkspace(id: string, name: string): Promise<void>;
  /** Copies captures, trail, sources and saved copies with new ids, in one transaction. */
  duplicateWorkspace(id: string): Promise<Workspace>;
  /** Cascades to every row of the workspace and clears `lastWorkspaceId` if it matches. */
  deleteWorkspace(id: string): Promise<void>;
  setLastUrl(id: string, url: string | null): Promise<void>;
}
