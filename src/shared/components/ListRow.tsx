import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { radius, spacing, type Tone, useColors } from '../design';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Shown in place of the icon tile. */
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  /** The mark at the end of a pressable row; null for a row that acts in place. */
  actionIcon?: IconName | null;
}

/** A row of a `ListGroup`: icon tile, title, subtitle and trailing content. */
export function ListRow({
  title,
  subtitle,
  icon,
  tone = 'primary',
  leading,
  trailing,
  onPress,
  actionIcon = 'chevron-right',
}: ListRowProps): ReactNode {
  const colors = useColors();
  const content = (
    <>
      {leading ??
        (icon && (
          <View style={[styles.iconTile, { backgroundColor: colors[`${tone}Tint`] }]}>
            <Icon name={icon} color={tone} />
          </View>
        ))}
      <View style={styles.text}>
        <Text variant="bodyStrong" color={tone === 'danger' && onPress ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="detail" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      {actionIcon && <Icon name={actionIcon} size={20} color="textSecondary" />}
    </Touchable>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A `ListRow` that ends in a switch. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      trailing={<Switch aria-label={rowProps.title} value={isOn} onValueChange={onChange} />}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  iconTile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  text: { flex: 1 },
});
