import { registerPassageHandlers } from './registerPassageHandlers';
import { startSelectionRuntime } from './startSelectionRuntime';

/** Makes a document speak the whole protocol from one bundle. It can be called more than once. */
export function startHtmlDocument(): void {
  startSelectionRuntime();
  registerPassageHandlers();
}
