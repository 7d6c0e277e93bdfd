import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { Capture } from '../../lib/models/capture';
import type { PageConnection } from '../../lib/pageChannel/connection';
import { revealCapture, type RevealOutcome } from '../../lib/pageChannel/revealCapture';
import type { DocumentStore } from '../../lib/store/document';

/** A capture whose passage the open document no longer has as it was saved. */
export interface PassageMismatch {
  capture: Capture;
  outcome: Exclude<RevealOutcome, { status: 'unchanged' }>;
  connection: PageConnection;
}

export interface PassageReveal {
  mismatch: PassageMismatch | null;
  dismissMismatch(): void;
}

/** Reveals the store's `captureToReveal` once a document is open. */
export function usePassageReveal(documentStore: DocumentStore): PassageReveal {
  const document = useStore(documentStore, (state) => state.document);
  const capture = useStore(documentStore, (state) => state.captureToReveal);
  const [mismatch, setMismatch] = useState<PassageMismatch | null>(null);

  useEffect(() => {
    if (!document || !capture) return;
    documentStore.setState({ captureToReveal: null });
    revealCapture(document, capture).then(
      (outcome) => {
        const isMismatch = outcome && outcome.status !== 'unchanged';
        setMismatch(isMismatch ? { capture, outcome, connection: document.connection } : null);
      },
      () => setMismatch(null),
    );
  }, [capture, document, documentStore]);

  return {
    mismatch: mismatch?.connection === document?.connection ? mismatch : null,
    dismissMismatch: () => setMismatch(null),
  };
}
