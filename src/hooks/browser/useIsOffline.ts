import { useEffect, useState } from 'react';

import { useServices } from '../appContext';

export function useIsOffline(): boolean {
  const { network } = useServices();
  const [isOffline, setIsOffline] = useState(false);
  useEffect(() => network.subscribe(setIsOffline), [network]);
  return isOffline;
}
