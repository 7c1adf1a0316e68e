import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Text } from '@/shared/components';
import { radius, spacing, useColors } from '@/shared/design';
import { formatByteSize } from '@/shared/format';

import { useDiskSpace } from '../hooks/useDiskSpace';

/** How the downloads, other data and free space divide the phone's storage. */
export function StorageCard({ downloadedBytes }: { downloadedBytes: number }): ReactNode {
  const colors = useColors();
  const { freeBytes, totalBytes } = useDiskSpace(downloadedBytes) ?? {
    freeBytes: 0,
    totalBytes: 0,
  };
  const otherBytes = Math.max(totalBytes - freeBytes - downloadedBytes, 0);
  const shares = [
    { label: 'Tarnway', sizeBytes: downloadedBytes, backgroundColor: colors.primary },
    {
      label: `Other ${formatByteSize(otherBytes)}`,
      sizeBytes: otherBytes,
      backgroundColor: `${colors.textSecondary}80`,
    },
    {
      label: `Free ${formatByteSize(freeBytes)}`,
      sizeBytes: freeBytes,
      backgroundColor: colors.hairline,
    },
  ];
  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <Text variant="display" maxFontSizeMultiplier={1.4}>
          {formatByteSize(downloadedBytes)} <Text variant="detail">downloaded</Text>
        </Text>
        <Text variant="detail" color="textSecondary">
          {formatByteSize(totalBytes)} phone
        </Text>
      </View>
      <View style={styles.bar}>
        {shares.map(({ label, sizeBytes, backgroundColor }) => (
          <View
            key={label}
            style={[
              styles.share,
              { flexGrow: (100 * sizeBytes) / (totalBytes || 1), backgroundColor },
            ]}
          />
        ))}
      </View>
      <View style={styles.line}>
        {shares.map(({ label, backgroundColor }) => (
          <View key={label} style={styles.legendItem}>
            <View style={[styles.swatch, { backgroundColor }]} />
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  bar: { height: 12, flexDirection: 'row', gap: 2, borderRadius: radius.pill, overflow: 'hidden' },
  share: { minWidth: 6 },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: 8, height: 8, borderRadius: radius.pill },
});
