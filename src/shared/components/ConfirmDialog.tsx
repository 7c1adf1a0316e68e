import type { ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { createStore, useStore } from 'zustand';

import { createThemedStyles, fixedColors, radius, spacing } from '../design';
import { useAndroidBackButton } from '../hooks/useAndroidBackButton';
import { scopeToServices, useServices } from '../services';
import { Button } from './Button';
import { Text } from './Text';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmDialogProps extends Confirmation {
  onAnswer: (isConfirmed: boolean) => void;
}

const getDialogStore = scopeToServices(() =>
  createStore<{ dialog: ConfirmDialogProps | null }>(() => ({ dialog: null })),
);

/** Returns a function that asks a question and resolves to whether the user confirmed. */
export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const store = getDialogStore(useServices());
  return (confirmation) =>
    new Promise((resolve) => {
      Keyboard.dismiss();
      store.getState().dialog?.onAnswer(false);
      const onAnswer = (isConfirmed: boolean): void => {
        store.setState({ dialog: null });
        resolve(isConfirmed);
      };
      store.setState({ dialog: { ...confirmation, onAnswer } });
    });
}

/** Shows the pending confirmation above everything else. */
export function ConfirmDialogHost(): ReactNode {
  const { dialog } = useStore(getDialogStore(useServices()));
  return (
    dialog && (
      <Portal>
        <ConfirmDialog {...dialog} />
      </Portal>
    )
  );
}

function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onAnswer,
}: ConfirmDialogProps): ReactNode {
  const styles = useStyles();
  useAndroidBackButton(() => onAnswer(false));
  return (
    <View role="alertdialog" aria-modal aria-label={title} style={styles.backdrop}>
      <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="textSecondary" style={styles.message}>
          {message}
        </Text>
        <Button
          label={confirmLabel}
          emphasis={isDestructive ? 'danger' : 'filled'}
          onPress={() => onAnswer(true)}
        />
        <Button label={cancelLabel} emphasis="text" isCompact onPress={() => onAnswer(false)} />
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.huge,
    backgroundColor: fixedColors.backdrop,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 360,
    borderRadius: radius.xl,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, padding: spacing.xxl, paddingBottom: spacing.md },
  message: { marginBottom: spacing.md },
}));
