import { useEffect, useState } from 'react';

import { createAppStores } from '../lib/store/appStores';
import type { Services } from '../services';
import type { AppContextValue } from './appContext';

export type StartupState =
  | { phase: 'opening' }
  | { phase: 'ready'; context: AppContextValue; initialPath: string }
  | { phase: 'failed'; error: unknown; retry(): void };

async function openApp({ openRepository, ...otherServices }: Services): Promise<StartupState> {
  const services = { ...otherServices, repository: await openRepository() };
  const stores = await createAppStores(services.repository);
  const { lastWorkspaceId } = stores.settings.getState();
  return {
    phase: 'ready',
    context: { services, stores },
    initialPath: lastWorkspaceId ? `/workspaces/${lastWorkspaceId}` : '/',
  };
}

/** Opens the database and creates the app's stores. */
export function useStartup(services: Services): StartupState {
  const [state, setState] = useState<StartupState>({ phase: 'opening' });

  useEffect(() => {
    if (state.phase !== 'opening') return;
    openApp(services).then(setState, (error: unknown) =>
      setState({ phase: 'failed', error, retry: () => setState({ phase: 'opening' }) }),
    );
  }, [services, state.phase]);

  return state;
}
