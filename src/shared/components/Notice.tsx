import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radius, spacing, type Tone, useColors } from '../design';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface NoticeProps {
  icon: IconName;
  title: string;
  maxTitleLineCount?: number;
  message?: string;
  tone?: Tone;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A tinted banner within a page. */
export function Notice({
  icon,
  title,
  maxTitleLineCount,
  message,
  tone = 'secondary',
  onPress,
  style,
}: NoticeProps): ReactNode {
  const noticeStyle = [styles.notice, { backgroundColor: useColors()[`${tone}Tint`] }, style];
  const content = (
    <>
      <Icon name={icon} color={tone} />
      <View style={styles.text}>
        <Text variant="bodyStrong" color={tone} numberOfLines={maxTitleLineCount}>
          {title}
        </Text>
        {message ? (
          <Text variant="detail" color="textSecondary">
            {message}
          </Text>
        ) : null}
      </View>
    </>
  );
  if (!onPress)
    return (
      <View role="status" style={noticeStyle}>
        {content}
      </View>
    );
  return (
    <Touchable onPress={onPress} style={noticeStyle}>
      {content}
      <Icon name="chevron-right" color={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.lg,
  },
  text: { flex: 1 },
});
