import { useEffect, useState } from 'react';

import { createAppStores } from '../lib/store/appStores';
import type { Services } from '../services';
import type { AppContextValue } from './appContext';

export type StartupState =
  | { phase: 'opening' }
  | { phase: 'ready'; context: AppContextValue }
  | { phase: 'failed'; error: unknown; retry(): void };

async function openApp({ openRepository, ...services }: Services): Promise<AppContextValue> {
  const repository = await openRepository();
  return { services: { ...services, repository }, stores: await createAppStores(repository) };
}

/** Opens the database and creates the app's stores. */
export function useStartup(services: Services): StartupState {
  const [state, setState] = useState<StartupState>({ phase: 'opening' });

  useEffect(() => {
    if (state.phase !== 'opening') return;
    openApp(services).then(
      (context) => setState({ phase: 'ready', context }),
      (error: unknown) =>
        setState({ phase: 'failed', error, retry: () => setState({ phase: 'opening' }) }),
    );
  }, [services, state.phase]);

  return state;
}
