export const MAX_TRAIL_ENTRY_COUNT = 500;

export interface TrailEntry {
  id: string;
  workspaceId: string;
  /** The result of `normalizeUrl`; unique within the workspace. */
  url: string;
  /** The URL as last visited, which is the one to open. */
  visitedUrl: string;
  title: string;
  firstVisitedAt: string;
  lastVisitedAt: string;
  visitCount: number;
}
