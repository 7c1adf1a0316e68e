import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Text, Touchable } from '@/shared/components';
import { MIN_TOUCH_SIZE } from '@/shared/design';
import { useSyncStatus } from '@/shared/sync';

/** The state of the account's sync, which opens its details. */
export function SyncStatusButton(): ReactNode {
  const navigation = useNavigation();
  const { label, icon, tone } = useSyncStatus();
  return (
    <Touchable onPress={() => navigation.navigate('Sync')} style={styles.button}>
      <Icon name={icon} size={18} color={tone} />
      <Text variant="detail" color="textSecondary" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '55%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
});
