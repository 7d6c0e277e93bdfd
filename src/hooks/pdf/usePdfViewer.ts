import { useEffect, useEffectEvent, useState } from 'react';

import {
  createPdfViewerStore,
  type PdfViewerOptions,
  type PdfViewerStore,
  type PdfViewEvent,
} from '../../lib/store/pdfViewer';
import { getRequestedPageNumber } from '../../workflows/pdf/pdfSource';
import { useServices } from '../appContext';

/** Keeps a viewer open while the component is mounted. Only the requested page can change. */
export function usePdfViewer(
  options: Omit<PdfViewerOptions, 'services'>,
  onEvent: (event: PdfViewEvent) => void,
): PdfViewerStore {
  const services = useServices();
  const [store] = useState(() => createPdfViewerStore({ ...options, services }));

  const emitEvent = useEffectEvent(onEvent);
  useEffect(() => store.getState().openViewer((event) => emitEvent(event)), [store]);

  const position = getRequestedPageNumber(options.source);
  useEffect(() => {
    if (position) store.getState().sendCommand({ kind: 'goToPosition', position });
  }, [position, store]);

  return store;
}
