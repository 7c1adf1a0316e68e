import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useConfirm } from '../components/ConfirmDialog';

type Confirmation = Parameters<ReturnType<typeof useConfirm>>[0];

export const DISCARD_CHANGES_CONFIRMATION: Confirmation = {
  title: 'Discard your changes?',
  message: 'What you typed hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** While `isEnabled`, the screen closes only after the user has confirmed. */
export function useLeaveConfirmation(
  isEnabled: boolean,
  confirmation = DISCARD_CHANGES_CONFIRMATION,
): void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(isEnabled, async ({ data }) => {
    if (await confirm(confirmation)) navigation.dispatch(data.action);
  });
}
