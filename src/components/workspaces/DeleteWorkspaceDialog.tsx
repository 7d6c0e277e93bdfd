import { useState, type ReactElement } from 'react';

import { useServices, useShowToast } from '../../hooks/appContext';
import { useWrite } from '../../hooks/useWrite';
import { sumCaptureCounts } from '../../lib/models/capture';
import type { WorkspaceSummary } from '../../lib/models/workspace';
import { formatCount } from '../../lib/numbers';
import { deleteRowsAndFiles } from '../../workflows/archiveCleanup';
import { ConfirmDialog } from '../ui/ConfirmDialog';

interface DeleteWorkspaceDialogProps {
  workspace: WorkspaceSummary;
  onClose(): void;
}

export function DeleteWorkspaceDialog({
  workspace,
  onClose,
}: DeleteWorkspaceDialogProps): ReactElement {
  const services = useServices();
  const showToast = useShowToast();
  const runWrite = useWrite();
  const [isDeleting, setIsDeleting] = useState(false);
  const countLabel = formatCount(sumCaptureCounts(workspace.captureCounts), 'capture');

  async function deleteWorkspace(): Promise<void> {
    setIsDeleting(true);
    const isDeleted = await runWrite(() =>
      deleteRowsAndFiles(services, () => services.repository.deleteWorkspace(workspace.id)),
    );
    if (isDeleted) showToast('Workspace deleted');
    onClose();
  }

  return (
    <ConfirmDialog
      title={`Delete “${workspace.name}”?`}
      message={`${countLabel} will be removed, with the workspace's trail and saved copies. This can't be undone.`}
      confirmLabel="Delete"
      isBusy={isDeleting}
      onConfirm={() => void deleteWorkspace()}
      onCancel={onClose}
    />
  );
}
