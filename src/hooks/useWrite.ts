import { useCallback } from 'react';

import { SAVE_FAILED_MESSAGE } from '../lib/messages';
import { useShowToast } from './appContext';

/** Returns a function that runs a write which has no form, and reports its failure in a toast. */
export function useWrite(): (write: () => Promise<unknown>) => Promise<void> {
  const showToast = useShowToast();
  return useCallback(
    async (write) => {
      try {
        await write();
      } catch {
        showToast(SAVE_FAILED_MESSAGE, { kind: 'error' });
      }
    },
    [showToast],
  );
}
