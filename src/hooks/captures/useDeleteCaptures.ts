import { formatCount } from '../../lib/numbers';
import { useServices } from '../appContext';
import { useUndoableDelete } from '../useUndoableDelete';

/** Returns a function that deletes captures, offers Undo, and resolves to whether it succeeded. */
export function useDeleteCaptures(): (ids: string[]) => Promise<boolean> {
  const { repository } = useServices();
  const deleteWithUndo = useUndoableDelete();
  return (ids) =>
    deleteWithUndo({
      message: `${ids.length === 1 ? 'Capture' : formatCount(ids.length, 'capture')} deleted`,
      deleteRecords: () => repository.deleteCaptures(ids),
      restoreRecords: (captures) => repository.restoreCaptures(captures),
    });
}
