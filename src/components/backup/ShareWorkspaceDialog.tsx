import type { ReactElement } from 'react';

import type { Workspace } from '../../lib/models/workspace';
import { BackupDialog } from './BackupDialog';

interface ShareWorkspaceDialogProps {
  workspace: Workspace;
  onClose(): void;
}

/** Mount it only while it is shown. */
export function ShareWorkspaceDialog({
  workspace,
  onClose,
}: ShareWorkspaceDialogProps): ReactElement {
  return (
    <BackupDialog
      title={`Share “${workspace.name}”`}
      message="Anyone with this file can see the workspace's captures, notes, saved copies and the pages in its trail."
      workspace={workspace}
      onClose={onClose}
    />
  );
}
