import { SAVE_FAILED_MESSAGE } from '../lib/messages';
import { useShowToast } from './appContext';
import { useWrite } from './useWrite';

interface UndoableDelete<Records> {
  message: string;
  deleteRecords(): Promise<Records>;
  restoreRecords(records: Records): Promise<void>;
}

/** Returns a function that deletes, offers Undo in a toast, and resolves to whether it deleted. */
export function useUndoableDelete(): <Records>(
  operation: UndoableDelete<Records>,
) => Promise<boolean> {
  const showToast = useShowToast();
  const runWrite = useWrite();

  return ({ message, deleteRecords, restoreRecords }) =>
    runWrite(async () => {
      const records = await deleteRecords();
      // The toast holds the only copy of the records, so a failed restore is offered again.
      function undoDelete(): void {
        restoreRecords(records).catch(() =>
          showToast(SAVE_FAILED_MESSAGE, {
            kind: 'error',
            action: { label: 'Retry', onPress: undoDelete },
          }),
        );
      }
      showToast(message, { action: { label: 'Undo', onPress: undoDelete } });
    });
}
