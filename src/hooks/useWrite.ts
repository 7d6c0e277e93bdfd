import { useCallback } from 'react';

import { SAVE_FAILED_MESSAGE } from '../lib/messages';
import { useShowToast } from './appContext';

/**
 * Returns a function that runs a write which has no form, reports its failure in a toast, and
 * resolves to whether it succeeded.
 */
export function useWrite(): (write: () => Promise<unknown>) => Promise<boolean> {
  const showToast = useShowToast();
  return useCallback(
    async (write) => {
      try {
        await write();
        return true;
      } catch {
        showToast(SAVE_FAILED_MESSAGE, { kind: 'error' });
        return false;
      }
    },
    [showToast],
  );
}
