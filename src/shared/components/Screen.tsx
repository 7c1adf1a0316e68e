import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing } from '../design';
import { IconButton } from './IconButton';
import { StickyBar } from './StickyBar';
import { Text } from './Text';

interface ScreenProps {
  title: string;
  /** A tab's screen has a large title and no back button. */
  isTab?: boolean;
  headerActions?: ReactNode;
  /** Content of the sticky bar, which stays above the keyboard. */
  footer?: ReactNode;
  /** False when the content is a list or map that scrolls by itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** The frame of a page: safe areas, header, scrolling content and sticky bar. */
export function Screen({
  title,
  isTab,
  headerActions,
  footer,
  isScrollable = true,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const paddingBottom = spacing.xxl + (isTab || footer ? 0 : insets.bottom);
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={[styles.header, isTab && styles.tabHeader]}>
        {!isTab && <IconButton icon="arrow-left" label="Back" onPress={navigation.goBack} />}
        <Text
          role="heading"
          variant={isTab ? 'display' : 'title'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.fill}
        >
          {title}
        </Text>
        {headerActions}
      </View>
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? <StickyBar>{footer}</StickyBar> : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  tabHeader: { minHeight: 64, paddingHorizontal: spacing.lg },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  fill: { flex: 1 },
}));
