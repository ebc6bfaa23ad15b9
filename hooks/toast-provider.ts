import createContextHook from '@nkzw/create-context-hook';
import { useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

interface ToastState {
  toast: { message: string; isConfirmation: boolean } | null;
  /** The focused screen's bottom bar, which toasts sit above. */
  bottomBar: { height: number } | null;
}

interface Toaster {
  show: (message: string) => void;
  /** Confirms a saved edit. `dismissConfirmation` removes only this kind of toast. */
  showConfirmation: (message: string) => void;
  dismiss: () => void;
  dismissConfirmation: () => void;
  store: StoreApi<ToastState>;
}

function createToaster(): Toaster {
  const store = createStore<ToastState>(() => ({ toast: null, bottomBar: null }));
  return {
    show: (message) => store.setState({ toast: { message, isConfirmation: false } }),
    showConfirmation: (message) => store.setState({ toast: { message, isConfirmation: true } }),
    dismiss: () => store.setState({ toast: null }),
    dismissConfirmation: () => {
      if (store.getState().toast?.isConfirmation) store.setState({ toast: null });
    },
    store,
  };
}

/** The value never changes, so showing a toast redraws no screen and it is safe among an effect's dependencies. */
export const [ToastProvider, useToast] = createContextHook(function useToaster(): Toaster {
  return useState(createToaster)[0];
});
