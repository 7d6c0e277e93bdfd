import { useState } from 'react';

import { useOpenLocalPdf } from '../pdf/useOpenLocalPdf';
import { useBrowser } from './browserContext';

export const PICK_PDF_LABEL = 'Open a PDF from Files';

interface PdfPicker {
  /** True while the picker is open or the file is being copied. */
  isPicking: boolean;
  pickPdf(): Promise<void>;
}

/** Lets the user choose a PDF on the device, and opens it in the Browser. */
export function usePickPdf(): PdfPicker {
  const { workspaceId, openUrl } = useBrowser();
  const importLocalPdf = useOpenLocalPdf(workspaceId);
  const [isPicking, setIsPicking] = useState(false);

  async function pickPdf(): Promise<void> {
    setIsPicking(true);
    const url = await importLocalPdf();
    setIsPicking(false);
    if (url) openUrl(url);
  }

  return { isPicking, pickPdf };
}
