import type { ReactElement } from 'react';

import { useWorkspaces } from '../../hooks/useWorkspace';
import type { Workspace } from '../../lib/models/workspace';
import { ActionMenu } from '../ui/ActionMenu';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

interface MoveCapturesMenuProps {
  currentWorkspaceId: string;
  onMove(target: Workspace): void;
  onClose(): void;
}

export function MoveCapturesMenu({
  currentWorkspaceId,
  onMove,
  onClose,
}: MoveCapturesMenuProps): ReactElement | null {
  const { data: workspaces, hasFailed } = useWorkspaces();
  if (!workspaces && !hasFailed) return null;

  const targets = workspaces?.filter(({ id }) => id !== currentWorkspaceId) ?? [];
  if (targets.length === 0) {
    const message = hasFailed ? "Couldn't load workspaces." : 'Create another workspace first.';
    return (
      <Dialog title="Move to" message={message} onRequestClose={onClose}>
        <Button label="OK" isCompact onPress={onClose} />
      </Dialog>
    );
  }
  return (
    <ActionMenu
      title="Move to"
      actions={targets.map((target) => ({
        label: target.name,
        icon: 'folder',
        onPress: () => onMove(target),
      }))}
      onClose={onClose}
    />
  );
}
