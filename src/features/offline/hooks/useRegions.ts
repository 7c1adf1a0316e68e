import { useStore } from 'zustand';

import { formatByteSize, formatCount, joinDetails } from '@/shared/format';
import { useServices } from '@/shared/services';

import { getDownloadQueue } from '../services/DownloadQueue';
import { isRegionUsable } from '../services/downloadRules.service';
import type { OfflineRegion, StepProgress } from '../types';

export function useRegions(): OfflineRegion[] {
  return useStore(getDownloadQueue(useServices()).store, ({ regions }) => regions);
}

/** Returns the live progress, or after a restart what the stored size implies. */
export function useRegionProgress(region: OfflineRegion | undefined): StepProgress {
  const progress = useStore(
    getDownloadQueue(useServices()).store,
    ({ progressByRegionId }) => region && progressByRegionId[region.id],
  );
  const sizeBytes = region?.sizeBytes ?? 0;
  return (
    progress ?? {
      sizeBytes,
      fraction: region?.estimatedBytes ? Math.min(sizeBytes / region.estimatedBytes, 0.99) : 0,
    }
  );
}

export function sumRegionBytes(regions: OfflineRegion[]): number {
  return regions.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
}

/** Returns a line about the downloads, and the percentage of the one in progress. */
export function useOfflineSummary(): { description: string; progressPercent: number | null } {
  const regions = useRegions();
  const activeRegion = regions.find(({ status }) => status === 'downloading');
  const { fraction } = useRegionProgress(activeRegion);
  const readyRegions = regions.filter(isRegionUsable);
  const unfinishedCount = regions.length - readyRegions.length;
  const description = joinDetails(
    readyRegions.length > 0 &&
      `${formatCount(readyRegions.length, 'region')} ready · ${formatByteSize(sumRegionBytes(readyRegions))}`,
    unfinishedCount > 0 && `${unfinishedCount} not finished`,
  );
  return {
    description: description || 'Maps that work with no signal',
    progressPercent: activeRegion ? Math.floor(fraction * 100) : null,
  };
}
