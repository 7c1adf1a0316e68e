import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/shared/components';
import { spacing } from '@/shared/design';

interface PanelHeaderProps {
  title: string;
  subtitle: string;
  isWarning?: boolean;
  /** Round buttons. */
  children?: ReactNode;
}

/** The first row of the editor's floating panel. */
export function PanelHeader({ title, subtitle, isWarning, children }: PanelHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View aria-live="polite" style={styles.text}>
        <Text role="heading" variant="heading" isTabular maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        <Text
          variant="detail"
          color={isWarning ? 'caution' : 'textSecondary'}
          maxFontSizeMultiplier={1.5}
          selectable
        >
          {subtitle}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1, paddingLeft: spacing.xs },
});
