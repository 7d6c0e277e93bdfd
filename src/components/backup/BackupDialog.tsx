import type { ReactElement } from 'react';

import { useBackup } from '../../hooks/backup/useBackup';
import type { Workspace } from '../../lib/models/workspace';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Dialog } from '../ui/Dialog';
import { ErrorText } from '../ui/ErrorText';
import { BackupFilePanel } from './BackupFilePanel';
import { TaskProgress } from './TaskProgress';

interface BackupDialogProps {
  title: string;
  message: string;
  /** Null backs up every workspace and the settings. */
  workspace: Workspace | null;
  onClose(): void;
}

/** Writes a backup and offers it for sharing. Mount it only while it is shown. */
export function BackupDialog({
  title,
  message,
  workspace,
  onClose,
}: BackupDialogProps): ReactElement {
  const backup = useBackup(workspace);
  return (
    <Dialog title={title} message={message} onRequestClose={onClose}>
      {backup.phase === 'writing' && (
        <>
          <TaskProgress label="Preparing the file" progress={backup.progress} />
          <Button label="Cancel" isCompact onPress={onClose} />
        </>
      )}
      {backup.phase === 'ready' && <BackupFilePanel result={backup.result} onClose={onClose} />}
      {backup.phase === 'failed' && (
        <>
          <ErrorText message={backup.message} />
          <ButtonRow>
            <Button label="Close" isCompact onPress={onClose} />
            {backup.retry && (
              <Button label="Retry" variant="solid" isCompact onPress={backup.retry} />
            )}
          </ButtonRow>
        </>
      )}
    </Dialog>
  );
}
