import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Notice } from '@/shared/components';
import { spacing } from '@/shared/design';
import { useIsOnline } from '@/shared/network/connectionStore';

/** Says that the results come from the phone's index instead of the server. */
export function LocalResultsNotice({ onRetry }: { onRetry: () => void }): ReactNode {
  const isOnline = useIsOnline();
  return (
    <Notice
      icon={isOnline ? 'cloud-alert' : 'wifi-off'}
      title="Searching this phone"
      message={`${isOnline ? 'Tarnway isn’t answering' : 'You’re offline'}. Downloaded and viewed pages still open.`}
      onPress={isOnline ? onRetry : undefined}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginVertical: spacing.xs },
});
