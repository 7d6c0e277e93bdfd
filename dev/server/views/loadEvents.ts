import type { WebViewEvent } from '../../../src/lib/navigation/events';
import { readHistory } from './history';
import type { ViewContext } from './viewContext';

/** Chromium reports no load progress, so each stage of a load has a fixed value. */
const PROGRESS = { committed: 0.5, parsed: 0.8, stopped: 1 };

/** Reports a navigation from its commit or failure onwards. */
export function reportLoadEvents({ page, session, mainFrameId, queueEvent }: ViewContext): void {
  let documentUrl = '';
  /** Chromium's own error page takes a history entry for the failed URL, but is not a load. */
  let isErrorPage = false;

  function reportSnapshot(kind: 'historyChange' | 'loadFinish'): void {
    const url = documentUrl;
    queueEvent(
      readHistory(session).then(({ previous, current, next }): WebViewEvent => ({
        kind,
        url,
        title: current?.title ?? '',
        canGoBack: previous !== undefined,
        canGoForward: next !== undefined,
      })),
    );
  }

  function reportProgress(progress: number): void {
    if (!isErrorPage) queueEvent({ kind: 'progress', progress });
  }

  session.on('Page.frameNavigated', ({ frame }) => {
    if (frame.id !== mainFrameId) return;
    isErrorPage = frame.unreachableUrl !== undefined;
    documentUrl = frame.unreachableUrl ?? frame.url + (frame.urlFragment ?? '');
    reportSnapshot('historyChange');
    reportProgress(PROGRESS.committed);
  });
  session.on('Page.navigatedWithinDocument', ({ frameId, url }) => {
    if (frameId !== mainFrameId) return;
    documentUrl = url;
    reportSnapshot('historyChange');
  });
  session.on('Page.domContentEventFired', () => reportProgress(PROGRESS.parsed));
  session.on('Page.loadEventFired', () => {
    if (!isErrorPage) reportSnapshot('loadFinish');
  });
  session.on('Page.frameStoppedLoading', ({ frameId }) => {
    if (frameId === mainFrameId) queueEvent({ kind: 'progress', progress: PROGRESS.stopped });
  });

  page.on('requestfailed', (request) => {
    if (!request.isNavigationRequest() || request.frame() !== page.mainFrame()) return;
    const description = request.failure()?.errorText ?? 'net::ERR_FAILED';
    // Stop, a newer navigation, a refused request and a download all abort without an error.
    if (description !== 'net::ERR_ABORTED')
      queueEvent({ kind: 'loadError', description, url: request.url() });
  });
  page.on('download', (download) => queueEvent({ kind: 'download', url: download.url() }));
  page.on('crash', () => queueEvent({ kind: 'rendererGone' }));
}
