import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Settings } from '../lib/models/settings';
import type { AppStores } from '../lib/store/appStores';
import type { ToastState } from '../lib/store/toasts';
import type { AppServices } from '../services';

export interface AppContextValue {
  services: AppServices;
  stores: AppStores;
}

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const context = use(AppContext);
  if (!context) throw new Error('AppContext has no provider');
  return context;
}

export function useServices(): AppServices {
  return useAppContext().services;
}

export function useStores(): AppStores {
  return useAppContext().stores;
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useStores().settings, (settings) => settings[key]);
}

export function useShowToast(): ToastState['showToast'] {
  return useStores().toasts.getState().showToast;
}
