import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { createImportFlowStore, type ImportFlowState } from '../../lib/store/importFlow';
import { useServices, useShowToast } from '../appContext';

/** Leaving the screen releases the picked file and rolls back a running import. */
export function useImportFlow(): ImportFlowState {
  const services = useServices();
  const showToast = useShowToast();
  const [store] = useState(() => createImportFlowStore(services, showToast));
  useEffect(() => () => void store.getState().discardFile(), [store]);
  return useStore(store);
}
