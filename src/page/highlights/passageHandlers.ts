import type { PageHandlers } from '../../protocol/requests';
import { createFindHandlers } from '../find/findHandlers';
import { createRevealPassageHandler } from './revealPassage';
import { createSetHighlightsHandler } from './setHighlights';
import type { TextDocument } from './textDocument';

/** Creates the handlers that mark text. They touch `textDocument` only once there is text to mark. */
export function createPassageHandlers(
  textDocument: TextDocument,
  onHighlightTap: (key: number) => void,
): Pick<PageHandlers, 'setHighlights' | 'revealPassage' | 'findText' | 'moveToMatch'> {
  return {
    setHighlights: createSetHighlightsHandler(textDocument, onHighlightTap),
    revealPassage: createRevealPassageHandler(textDocument),
    ...createFindHandlers(textDocument),
  };
}
