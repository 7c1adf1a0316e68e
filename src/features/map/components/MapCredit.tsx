import type { ReactNode } from 'react';

import { Text } from '@/shared/components';
import { createThemedStyles, radius } from '@/shared/design';

import { useMapConfig } from '../hooks/useMapConfig';

const BACKUP_MAP_CREDIT = 'US Census Bureau · Natural Earth · GeoNames';

/** The credit line that the map data's licenses require. */
export function MapCredit({ isBackupMap }: { isBackupMap: boolean }): ReactNode {
  const styles = useStyles();
  const mapConfig = useMapConfig();
  const credit = isBackupMap ? BACKUP_MAP_CREDIT : mapConfig.credit;
  if (!credit) return null;
  return (
    <Text variant="credit" color="textSecondary" maxFontSizeMultiplier={1} style={styles.credit}>
      {credit}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  credit: {
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radius.sm,
    overflow: 'hidden',
    backgroundColor: `${colors.surface}E6`,
  },
}));
