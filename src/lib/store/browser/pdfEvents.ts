// Reactions to the PDF viewer. The caller publishes the session's state afterwards.
import { UNSUPPORTED_LINK_MESSAGE } from '../../messages';
import { pushEntry, removePdfEntry } from '../../navigation/history';
import { parseWebUrl, removeFragment } from '../../urls';
import type { PdfViewEvent } from '../pdfViewer';
import { loadPage, openUrl, showCurrentEntry } from './commands';
import { revealCapture, setOverlay, type BrowserSession } from './session';
import type { PdfOverlay } from './state';

const UNDISPLAYABLE_LINK_MESSAGE = "This link isn't a web page or a PDF.";

function handleLoaded(session: BrowserSession, pdf: PdfOverlay, url: string, title: string): void {
  session.pdfProgress = null;
  session.loadedPdfUrls.add(removeFragment(pdf.url));
  // A PDF that the web view displays has a history entry already, and usually a visit.
  if (pdf.evidence !== 'inline') {
    session.overlay = { ...pdf, url };
    session.history = pushEntry(session.history, { kind: 'pdf', url });
  }
  if (session.navigation.isVisitRecorded) session.visits.updateVisit({ url, title });
  else session.visits.recordVisit({ url, title });
  revealCapture(session);
}

function handleNotPdf(session: BrowserSession, { url, evidence }: PdfOverlay): void {
  if (evidence === 'download') {
    session.showToast(UNDISPLAYABLE_LINK_MESSAGE, { kind: 'info' });
    session.navigation.capture = null;
    return showCurrentEntry(session);
  }
  setOverlay(session, null);
  if (evidence === 'inline') return;
  // An entry that now leads to a login or error page would otherwise trap Back.
  session.history = removePdfEntry(session.history, url);
  loadPage(session, url);
}

/** `key` identifies the viewer that sent `event`. A viewer that has been replaced is ignored. */
export function handlePdfEvent(session: BrowserSession, key: number, event: PdfViewEvent): void {
  const { overlay } = session;
  if (overlay?.kind !== 'pdf' || overlay.key !== key) return;
  const endsLoad = event.kind !== 'progress' && session.pdfProgress !== null;
  if (endsLoad) session.navigation.request = null;
  switch (event.kind) {
    case 'progress':
      if (session.pdfProgress !== null) session.pdfProgress = event.progress;
      return;
    case 'loaded':
      return handleLoaded(session, overlay, event.url, event.title);
    case 'notPdf':
      return handleNotPdf(session, overlay);
    case 'error':
      return setOverlay(session, { kind: 'error', url: overlay.url, reason: event.reason });
    case 'openLink':
      // `openUrl` also accepts local file URLs, which a document must not be able to open.
      if (parseWebUrl(event.url)) return openUrl(session, event.url, null);
      return session.showToast(UNSUPPORTED_LINK_MESSAGE, { kind: 'info' });
  }
}
