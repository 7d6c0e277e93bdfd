import { createStore, type StoreApi } from 'zustand/vanilla';

export interface ToastOptions {
  /** Defaults to `success`. A `progress` toast stays until the next toast replaces it. */
  kind?: 'success' | 'info' | 'error' | 'progress';
  action?: { label: string; onPress(): void };
}

export interface Toast extends ToastOptions {
  message: string;
}

export interface ToastState {
  latestToast: Toast | null;
  showToast(message: string, options?: ToastOptions): void;
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore<ToastState>((set) => ({
    latestToast: null,
    showToast: (message, options) => set({ latestToast: { message, ...options } }),
  }));
}
