import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';
import { createStore, useStore } from 'zustand';

import { radius } from '../design';
import { scopeToServices, useServices } from '../services';

export interface ToastMessage {
  message: string;
  action?: { label: string; onPress: () => void };
}

interface ToastState {
  toast: ToastMessage | null;
  sequence: number;
  showToast: (toast: ToastMessage) => void;
}

export const getToastStore = scopeToServices(() =>
  createStore<ToastState>((set) => ({
    toast: null,
    sequence: 0,
    showToast: (toast) => set(({ sequence }) => ({ toast, sequence: sequence + 1 })),
  })),
);

export function useToast(): (toast: ToastMessage) => void {
  return getToastStore(useServices()).getState().showToast;
}

/** Shows the latest toast above the tab bar or sticky bar. */
export function ToastHost(): ReactNode {
  const store = getToastStore(useServices());
  const { toast, sequence } = useStore(store);
  if (!toast) return null;
  const handleDismiss = (): void => {
    // The action's handler may have shown another toast.
    if (store.getState().toast === toast) store.setState({ toast: null });
  };
  return (
    <Portal key={sequence}>
      <Snackbar
        visible
        duration={toast.action ? 7000 : 4000}
        action={toast.action}
        onDismiss={handleDismiss}
        wrapperStyle={styles.wrapper}
        style={styles.snackbar}
      >
        {toast.message}
      </Snackbar>
    </Portal>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: 72 },
  snackbar: { borderRadius: radius.md },
});
