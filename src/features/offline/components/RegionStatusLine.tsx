import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName, ProgressBar, Text } from '@/shared/components';
import { type ColorName, spacing } from '@/shared/design';
import { formatByteSize, formatRecentDay, joinDetails } from '@/shared/format';

import { useRegionProgress } from '../hooks/useRegions';
import { isRegionUsable } from '../services/downloadRules.service';
import type { OfflineRegion, RegionStatus } from '../types';

const STATUS_DISPLAY: Record<
  Exclude<RegionStatus, 'downloading'>,
  { label: string; icon: IconName; color: ColorName }
> = {
  queued: { label: 'Next in line', icon: 'clock-outline', color: 'textSecondary' },
  waiting_network: {
    label: 'Waiting for network',
    icon: 'cloud-clock-outline',
    color: 'textSecondary',
  },
  paused: { label: 'Paused', icon: 'pause-circle-outline', color: 'textSecondary' },
  ready: { label: 'Ready offline', icon: 'check-circle', color: 'primary' },
  failed: { label: 'Not finished', icon: 'alert-circle-outline', color: 'danger' },
};

function describeSize(
  { status, estimatedBytes, completedAtMs, failureMessage }: OfflineRegion,
  sizeBytes: number,
): string {
  if (status === 'failed') return failureMessage;
  if (status === 'ready' && completedAtMs)
    return joinDetails(formatByteSize(sizeBytes), `Updated ${formatRecentDay(completedAtMs)}`);
  const sizes = [sizeBytes, estimatedBytes > sizeBytes ? estimatedBytes : 0].filter(Boolean);
  return joinDetails(
    sizes.map(formatByteSize).join(' of '),
    status === 'waiting_network' && 'Needs Wi-Fi or cellular',
  );
}

/** A region's size and its status or progress bar. */
export function RegionStatusLine({ region }: { region: OfflineRegion }): ReactNode {
  const { fraction, sizeBytes } = useRegionProgress(region);
  const display = region.status === 'downloading' ? null : STATUS_DISPLAY[region.status];
  return (
    <View style={styles.lines}>
      <Text variant="detail" color="textSecondary">
        {describeSize(region, sizeBytes)}
      </Text>
      {display ? (
        <View style={styles.status}>
          <Icon name={display.icon} size={16} color={display.color} />
          <Text variant="label" color={display.color}>
            {display.label}
          </Text>
        </View>
      ) : (
        <View style={styles.status}>
          <View style={styles.bar}>
            <ProgressBar fraction={fraction} label={`Downloading ${region.name}`} />
          </View>
          <Text variant="label" color="secondary" isTabular>
            {Math.floor(fraction * 100)}%
          </Text>
        </View>
      )}
      {region.status !== 'ready' && isRegionUsable(region) && (
        <Text variant="detail" color="primary">
          Your earlier download still works offline
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 3 },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  bar: { flex: 1, marginRight: spacing.xs },
});
