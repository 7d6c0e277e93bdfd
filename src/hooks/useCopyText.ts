import { useCallback } from 'react';

import { COPY_FAILED_MESSAGE } from '../lib/messages';
import { useServices, useShowToast } from './appContext';

/** Returns a function that copies `text` and reports the outcome in a toast. It never rejects. */
export function useCopyText(): (text: string, successMessage: string) => Promise<void> {
  const { clipboard } = useServices();
  const showToast = useShowToast();
  return useCallback(
    async (text, successMessage) => {
      try {
        await clipboard.copyText(text);
        showToast(successMessage);
      } catch {
        showToast(COPY_FAILED_MESSAGE, { kind: 'error' });
      }
    },
    [clipboard, showToast],
  );
}
