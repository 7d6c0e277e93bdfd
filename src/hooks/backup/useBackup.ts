import { useEffect, useState } from 'react';

import { BackupTooLargeError } from '../../lib/backup/errors';
import { getBackupFailureMessage } from '../../lib/backup/messages';
import {
  createBackup,
  type BackupResult,
  type BackupWorkspace,
} from '../../workflows/backup/createBackup';
import { useServices } from '../appContext';

export type BackupState =
  | { phase: 'writing'; progress: number }
  | { phase: 'ready'; result: BackupResult }
  /** `retry` is null when another attempt would fail in the same way. */
  | { phase: 'failed'; message: string; retry: (() => void) | null };

const INITIAL_STATE: BackupState = { phase: 'writing', progress: 0 };

/** Writes a backup on mount, and cancels it on unmount. A null workspace means everything. */
export function useBackup(initialWorkspace: BackupWorkspace | null): BackupState {
  const services = useServices();
  const [workspace] = useState(initialWorkspace);
  const [state, setState] = useState<BackupState>(INITIAL_STATE);

  useEffect(() => {
    if (state.phase !== 'writing') return;
    const controller = new AbortController();
    createBackup(services, workspace, {
      signal: controller.signal,
      onProgress: (progress) => setState({ phase: 'writing', progress }),
    }).then(
      (result) => setState({ phase: 'ready', result }),
      (error: unknown) => {
        if (controller.signal.aborted) return;
        setState({
          phase: 'failed',
          message: getBackupFailureMessage(error),
          retry: error instanceof BackupTooLargeError ? null : (): void => setState(INITIAL_STATE),
        });
      },
    );
    return () => controller.abort();
  }, [services, state.phase, workspace]);

  return state;
}
