import type { ReactNode } from 'react';
import { View } from 'react-native';

import { describeError } from '../api';
import { createThemedStyles, radius, shadows, spacing } from '../design';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Landscape, type LandscapeSubject } from './Landscape';
import { Text } from './Text';
import { useIsOnline } from '../network/connectionStore';

interface EmptyStateProps {
  title: string;
  /** Says what to do next. */
  message: string;
  subject?: LandscapeSubject;
  icon?: IconName;
  /** Buttons. */
  children?: ReactNode;
}

/** Fills a page that has nothing to show. */
export function EmptyState({
  title,
  message,
  subject = 'trail',
  icon,
  children,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.ring}>
        <View style={styles.ring}>
          <View style={styles.picture}>
            <Landscape subject={subject} />
          </View>
        </View>
        {icon && (
          <View style={styles.iconDisc}>
            <Icon name={icon} size={24} color="primary" />
          </View>
        )}
      </View>
      <Text role="heading" variant="title" style={[styles.centered, styles.title]}>
        {title}
      </Text>
      <Text color="textSecondary" style={styles.centered}>
        {message}
      </Text>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

interface ErrorStateProps {
  title: string;
  error: unknown;
  onRetry: () => void;
}

/** Fills a page whose content failed to load. */
export function ErrorState({ title, error, onRetry }: ErrorStateProps): ReactNode {
  return (
    <EmptyState
      title={title}
      message={describeError(error)}
      subject="forest"
      icon={useIsOnline() ? 'cloud-alert' : 'wifi-off'}
    >
      <Button label="Try again" icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  ring: {
    padding: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  picture: { width: 152, height: 152, borderRadius: radius.pill, overflow: 'hidden' },
  iconDisc: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  title: { marginTop: spacing.sm },
  centered: { maxWidth: 320, flexShrink: 0, textAlign: 'center' },
  actions: { width: '100%', maxWidth: 320, gap: spacing.md, marginTop: spacing.md },
}));
