import type { PdfMessage } from '../../protocol/pdfViewer';
import { postPdfMessage } from './appBridge';
import type { TransferObserver } from './file/pdfFile';
import type { PageList } from './view/pageList';

const POSITION_THROTTLE_MS = 100;
const MIN_PROGRESS_STEP = 0.01;

export function createTransferReporter(): TransferObserver {
  let reportedProgress = 0;
  return {
    onProgress(progress) {
      if (progress - reportedProgress < MIN_PROGRESS_STEP) return;
      reportedProgress = Math.min(progress, 1);
      postPdfMessage({ kind: 'pdfProgress', progress: reportedProgress });
    },
    onInterruption: (isInterrupted) => postPdfMessage({ kind: 'pdfInterruption', isInterrupted }),
  };
}

/** Posts the reading position and the current page, now and whenever they change. */
export function reportPositions(pageList: PageList, labels: string[]): void {
  let reportedJson = '';
  let timer: ReturnType<typeof setTimeout> | undefined;

  function reportPosition(): void {
    timer = undefined;
    const pageNumber = pageList.scroller.getCurrentPageNumber();
    const message: PdfMessage = {
      kind: 'pdfPosition',
      position: pageList.scroller.position,
      currentPage: { number: pageNumber, label: labels[pageNumber - 1] },
      isUnselectable: pageList.isUnselectable(pageNumber),
    };
    const json = JSON.stringify(message);
    if (json !== reportedJson) postPdfMessage(message);
    reportedJson = json;
  }

  pageList.addEventListener('viewchange', () => {
    timer ??= setTimeout(reportPosition, POSITION_THROTTLE_MS);
  });
  reportPosition();
}
