import { createStore, type StoreApi } from 'zustand/vanilla';

import { getErrorMessage } from '@/domain/errorMessages';

export interface Toast {
  id: number;
  message: string;
  isError: boolean;
  action?: { label: string; onPress(): void };
}

export interface ToastState {
  toast: Toast | null;
  showToast(message: string, action?: Toast['action']): void;
  /** Shows the user's text for any thrown value; pass it to `catch`. */
  showError(error: unknown): void;
  showErrorMessage(message: string): void;
  dismissToast(): void;
}

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  let lastId = 0;
  return createStore<ToastState>((set, get) => ({
    toast: null,
    showToast: (message, action) =>
      set({ toast: { id: ++lastId, message, isError: false, action } }),
    showError: (error) => get().showErrorMessage(getErrorMessage(error)),
    showErrorMessage: (message) => set({ toast: { id: ++lastId, message, isError: true } }),
    dismissToast: () => set({ toast: null }),
  }));
}
