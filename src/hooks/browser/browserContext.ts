import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Browser } from '../../lib/store/browser';
import type { BrowserState } from '../../lib/store/browser/state';

export const BrowserContext = createContext<Browser | null>(null);

export function useBrowser(): Browser {
  const browser = use(BrowserContext);
  if (!browser) throw new Error('BrowserContext has no provider');
  return browser;
}

export function useBrowserState<Value>(selectValue: (state: BrowserState) => Value): Value {
  return useStore(useBrowser().store, selectValue);
}
