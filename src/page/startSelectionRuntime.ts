import { PAGE_API_NAME } from '../protocol/constants';
import { startPageRuntime } from './runtime';
import { createSelectionTracker } from './selection/selectionTracker';

/** Makes a document announce itself and report its selection. It can be called more than once. */
export function startSelectionRuntime(): void {
  const { observeSelection, readSelection, clearSelection } = createSelectionTracker();

  startPageRuntime({
    observeSelection,
    readSelectedText: () => readSelection()?.text ?? '',
    createHandlers: () => ({
      // Nothing is highlighted, and so nothing needs clearing, until the passage script replaces this.
      setHighlights: () => null,

      clearSelection() {
        clearSelection();
        return null;
      },
    }),
  });
  window[PAGE_API_NAME]!.readSelection ??= readSelection;
}
