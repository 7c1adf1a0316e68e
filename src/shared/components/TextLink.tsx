import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../design';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useOpenUrl } from '../hooks/useOpenUrl';

type TextLinkProps = { label: string; icon?: IconName } & (
  { url: string } | { onPress: () => void }
);

/** A small green link, to a web page or within the app. */
export function TextLink({ label, icon, ...target }: TextLinkProps): ReactNode {
  const openUrl = useOpenUrl();
  const isExternal = 'url' in target;
  return (
    <Touchable
      role={isExternal ? 'link' : 'button'}
      onPress={isExternal ? () => openUrl(target.url) : target.onPress}
      style={styles.link}
    >
      <Text variant="label" color="primary">
        {label}
      </Text>
      {(icon ?? isExternal) && <Icon name={icon ?? 'open-in-new'} size={15} color="primary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the touch target from spreading the line that holds it.
  link: {
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -spacing.md,
    paddingVertical: spacing.md,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
