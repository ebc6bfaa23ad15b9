import createContextHook from '@nkzw/create-context-hook';
import { useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

export interface Action {
  label: string;
  onPress: () => void;
}

interface ToastState {
  toast: { message: string; action?: Action } | null;
  /** The focused screen's bottom bar, which toasts sit above. */
  bottomBar: { height: number } | null;
}

interface Toaster {
  show: (message: string, options?: { action?: Action }) => void;
  dismiss: () => void;
  store: StoreApi<ToastState>;
}

function createToaster(): Toaster {
  const store = createStore<ToastState>(() => ({ toast: null, bottomBar: null }));
  return {
    show: (message, options) => store.setState({ toast: { message, ...options } }),
    dismiss: () => store.setState({ toast: null }),
    store,
  };
}

/** The value never changes, so showing a toast redraws no screen and it is safe among an effect's dependencies. */
export const [ToastProvider, useToast] = createContextHook(function useToaster(): Toaster {
  return useState(createToaster)[0];
});
