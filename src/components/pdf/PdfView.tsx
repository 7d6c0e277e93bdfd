import { useRef, useState, type ReactElement } from 'react';

import type { PdfViewEvent } from '../../lib/store/pdfViewer';
import { PDF_ERROR_MESSAGES } from '../../workflows/pdf/messages';
import { getRequestedPageNumber, removeRequestedPage } from '../../workflows/pdf/pdfSource';
import { PdfViewer, type PdfViewProps } from './PdfViewer';

const MAX_RESTART_COUNT = 3;

/**
 * Shows a PDF and opens it in `documentStore`. Fills its parent. When the system ends the web view's
 * process, as it does in the background, the PDF reopens at its reading position.
 */
export function PdfView({ source, onEvent, ...viewerProps }: PdfViewProps): ReactElement {
  const hasLoaded = useRef(false);
  const requestedPageNumber = getRequestedPageNumber(source);
  const [restart, setRestart] = useState<{ count: number; stalePageNumber?: number }>({ count: 0 });

  function handleEvent(event: PdfViewEvent): void {
    // To the host, a restart is not another load.
    if (hasLoaded.current && (event.kind === 'progress' || event.kind === 'loaded')) return;
    if (event.kind === 'loaded') hasLoaded.current = true;
    onEvent(event);
  }

  function handleRendererGone(): void {
    if (hasLoaded.current && restart.count < MAX_RESTART_COUNT) {
      setRestart({ count: restart.count + 1, stalePageNumber: requestedPageNumber });
    } else {
      onEvent({ kind: 'error', reason: PDF_ERROR_MESSAGES.rendererGone });
    }
  }

  return (
    <PdfViewer
      key={restart.count}
      {...viewerProps}
      source={
        requestedPageNumber === restart.stalePageNumber ? removeRequestedPage(source) : source
      }
      onEvent={handleEvent}
      onRendererGone={handleRendererGone}
    />
  );
}
