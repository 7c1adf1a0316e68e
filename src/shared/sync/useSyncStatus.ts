import { useStore } from 'zustand';

import type { IconName } from '../components';
import type { Tone } from '../design';
import { formatAge, formatCount } from '../format';
import { useCurrentTime } from '../hooks';
import { useIsOnline } from '../network/connectionStore';
import { useServices } from '../services';
import { getSyncStore } from './syncStore';
import { useOutboxSummary } from './useRecords';

/** Describes the signed-in account's sync in a few words. */
export function useSyncStatus(): { label: string; icon: IconName; tone: Tone } {
  const { lastPulledAtMs, hasPullFailed } = useStore(getSyncStore(useServices()));
  const { entryCount = 0, rejectedCount = 0 } = useOutboxSummary().data ?? {};
  const isOnline = useIsOnline();
  const nowMs = useCurrentTime();
  if (rejectedCount > 0)
    return {
      label: `${formatCount(rejectedCount, 'change')} not synced`,
      icon: 'cloud-alert',
      tone: 'caution',
    };
  if (entryCount > 0)
    return {
      label: `${formatCount(entryCount, 'change')} will sync`,
      icon: 'cloud-upload-outline',
      tone: 'secondary',
    };
  if (!isOnline) return { label: 'Offline', icon: 'cloud-off-outline', tone: 'secondary' };
  if (hasPullFailed) return { label: 'Couldn’t sync', icon: 'cloud-alert', tone: 'caution' };
  if (lastPulledAtMs === null)
    return { label: 'Syncing…', icon: 'cloud-sync-outline', tone: 'secondary' };
  return {
    label: `Synced ${formatAge(lastPulledAtMs, nowMs)}`,
    icon: 'cloud-check-outline',
    tone: 'primary',
  };
}
