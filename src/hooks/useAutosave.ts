import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';

import { createThrottler, type Throttler } from '../lib/throttler';

const AUTOSAVE_DELAY_MS = 300;

/** Returns a throttler whose pending save also runs on unmount and when the app leaves the screen. */
export function useAutosave(): Throttler {
  const throttler = useMemo(() => createThrottler(AUTOSAVE_DELAY_MS), []);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', throttler.flush);
    return () => {
      subscription.remove();
      throttler.flush();
    };
  }, [throttler]);
  return throttler;
}
