import { useState, type ReactElement } from 'react';

import { useShowToast } from '../../hooks/appContext';
import { useOpenInBrowser } from '../../hooks/useOpenInBrowser';
import { UNSUPPORTED_LINK_MESSAGE } from '../../lib/messages';
import type { SavedCopy } from '../../lib/models/savedCopy';
import { resolveCopyLink } from '../../lib/savedCopies/links';
import type { DocumentStore } from '../../lib/store/document';
import type { PdfViewEvent } from '../../lib/store/pdfViewer';
import { PdfView } from '../pdf/PdfView';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { HtmlCopyView } from './HtmlCopyView';

interface SavedCopyContentProps {
  copy: SavedCopy;
  documentStore: DocumentStore;
}

/** The viewer for the copy's format, or the reason that it failed. */
export function SavedCopyContent({ copy, documentStore }: SavedCopyContentProps): ReactElement {
  const showToast = useShowToast();
  const openInBrowser = useOpenInBrowser();
  const [failureReason, setFailureReason] = useState<string | null>(null);

  function openLink(href: string): void {
    const url = resolveCopyLink(href, copy.url);
    if (url) openInBrowser({ workspaceId: copy.workspaceId, url, capture: null });
    else showToast(UNSUPPORTED_LINK_MESSAGE, { kind: 'info' });
  }

  function handlePdfEvent(event: PdfViewEvent): void {
    if (event.kind === 'openLink') openLink(event.url);
    if (event.kind === 'error') setFailureReason(event.reason);
    if (event.kind === 'notPdf') setFailureReason('Its file is not a PDF.');
  }

  if (failureReason !== null) {
    return (
      <EmptyState icon="alert-circle" title="Couldn't open this saved copy" message={failureReason}>
        <Button label="Retry" variant="outline" onPress={() => setFailureReason(null)} />
      </EmptyState>
    );
  }
  if (copy.format === 'pdf') {
    return (
      <PdfView
        workspaceId={copy.workspaceId}
        source={{ kind: 'savedCopy', copy }}
        documentStore={documentStore}
        onEvent={handlePdfEvent}
      />
    );
  }
  return (
    <HtmlCopyView
      copy={copy}
      documentStore={documentStore}
      onOpenLink={openLink}
      onError={setFailureReason}
    />
  );
}
