import type { PassageHighlight } from '../../protocol/requests';
import { getPassage, type Capture } from '../models/capture';
import type { PageConnection } from './connection';

export interface HighlightSync {
  /** Sends the captures' passages and types, unless the document already has the same ones. */
  sendHighlights(captures: Capture[]): void;
  getCaptureId(key: number): string | undefined;
}

/** A document identifies its highlights by small integers, and never learns a capture's id. */
export function createHighlightSync(connection: PageConnection): HighlightSync {
  const keysByCaptureId = new Map<string, number>();
  // An empty list is sent too, because it clears the highlights of the previous in-page route.
  let sentSignature: string | null = null;

  function createHighlight(capture: Capture): PassageHighlight[] {
    const passage = getPassage(capture);
    if (!passage) return [];
    const key = keysByCaptureId.get(capture.id) ?? keysByCaptureId.size;
    keysByCaptureId.set(capture.id, key);
    return [{ ...passage, key, type: capture.type }];
  }

  return {
    sendHighlights(captures) {
      const highlights = captures.flatMap(createHighlight);
      const signature = highlights.map(({ key, type }) => `${key}:${type}`).join();
      if (signature === sentSignature) return;
      sentSignature = signature;
      // A rejection means that the document is gone or unresponsive, and it needs no highlights.
      connection.sendRequest('setHighlights', { highlights }).catch(() => undefined);
    },
    getCaptureId: (key) => [...keysByCaptureId.keys()][key],
  };
}
