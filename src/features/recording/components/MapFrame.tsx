import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radius, shadows, spacing } from '@/shared/design';
import { useLayoutSize } from '@/shared/hooks';

export interface MapInsets {
  topInset: number;
  bottomInset: number;
}

interface MapFrameProps {
  header: ReactNode;
  panel: ReactNode;
  /** Whether the tab bar already keeps the panel clear of the home indicator. */
  hasTabBar?: boolean;
  /** Called once the header and panel are measured. */
  renderMap: (insets: MapInsets) => ReactNode;
}

/** A full-bleed map between a floating header and a floating panel. */
export function MapFrame({ header, panel, hasTabBar, renderMap }: MapFrameProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [headerSize, handleHeaderLayout] = useLayoutSize();
  const [panelSize, handlePanelLayout] = useLayoutSize();
  const bottom = Math.max(hasTabBar ? 0 : insets.bottom, spacing.md);
  return (
    <View style={styles.screen}>
      {headerSize &&
        panelSize &&
        renderMap({ topInset: headerSize.height, bottomInset: panelSize.height + bottom })}
      <View onLayout={handleHeaderLayout} style={styles.header}>
        {header}
      </View>
      <View onLayout={handlePanelLayout} style={[styles.panel, { bottom }]}>
        {panel}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1 },
  header: { position: 'absolute', top: 0, left: 0, right: 0, gap: spacing.sm },
  panel: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.xl,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
}));
