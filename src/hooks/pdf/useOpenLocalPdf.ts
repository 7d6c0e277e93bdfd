import { useCallback } from 'react';

import { SAVE_FAILED_MESSAGE } from '../../lib/messages';
import { importLocalPdf } from '../../workflows/pdf/importLocalPdf';
import { PDF_ERROR_MESSAGES } from '../../workflows/pdf/messages';
import { useServices, useShowToast } from '../appContext';

/**
 * Returns a function that lets the user pick a PDF and keeps it with the workspace. It resolves to
 * the file's local URL, or to null after a cancellation or an error, which it shows in a toast.
 */
export function useOpenLocalPdf(workspaceId: string): () => Promise<string | null> {
  const services = useServices();
  const showToast = useShowToast();

  return useCallback(async () => {
    try {
      const file = await services.filePicker.pickFile('application/pdf');
      if (!file) return null;
      const result = await importLocalPdf(services, workspaceId, file).finally(() =>
        file.release(),
      );
      if (result.status === 'imported') return result.url;
      showToast(PDF_ERROR_MESSAGES[result.reason], { kind: 'error' });
    } catch {
      showToast(SAVE_FAILED_MESSAGE, { kind: 'error' });
    }
    return null;
  }, [services, showToast, workspaceId]);
}
