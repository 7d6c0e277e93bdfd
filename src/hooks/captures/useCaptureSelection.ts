import { useCallback, useState } from 'react';

import type { Capture } from '../../lib/models/capture';
import { useBackPress } from '../useBackPress';

export interface CaptureSelection {
  /** By id, in the order selected. Null outside selection mode. It outlasts filter changes. */
  selectedCaptures: ReadonlyMap<string, Capture> | null;
  startSelection(): void;
  /** Also starts selection mode. */
  toggleCapture(capture: Capture): void;
  endSelection(): void;
}

export function useCaptureSelection(): CaptureSelection {
  const [selectedCaptures, setSelectedCaptures] = useState<Map<string, Capture> | null>(null);

  const toggleCapture = useCallback((capture: Capture) => {
    setSelectedCaptures((previous) => {
      const next = new Map(previous);
      if (!next.delete(capture.id)) next.set(capture.id, capture);
      return next;
    });
  }, []);

  const handleBackPress = useCallback(() => {
    setSelectedCaptures(null);
    return true;
  }, []);
  useBackPress(selectedCaptures ? handleBackPress : null);

  return {
    selectedCaptures,
    toggleCapture,
    startSelection: () => setSelectedCaptures(new Map()),
    endSelection: () => setSelectedCaptures(null),
  };
}
