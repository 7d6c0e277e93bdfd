import type { Manifest } from './format';
import type { AnnotationNotice } from './hypothesis/parseExport';

export interface BackupPreview {
  kind: 'backup';
  manifest: Manifest;
  workspaceNames: string[];
}

export interface HypothesisPreview {
  kind: 'hypothesis';
  workspaceName: string;
  captureCount: number;
  sourceCount: number;
  notices: AnnotationNotice[];
}

/** What a file holds, shown before it is imported. */
export type ImportPreview = BackupPreview | HypothesisPreview;
