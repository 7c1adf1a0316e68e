import { describeError, isTransientError } from '@/shared/api';
import type { Services } from '@/shared/services';

import type { OfflineRegion, StepOptions, StepProgress } from '../types';
import { DownloadError } from './DownloadError';
import { MAX_REGION_BYTES } from './downloadRules.service';
import { downloadPack } from './packStep.service';
import { downloadPlaces } from './placeStep.service';
import { downloadTerrain } from './terrainStep.service';

const MIN_FREE_BYTES = 20_000_000;
const FAILURE_MESSAGES = {
  stalled: 'The download stalled. Check your connection and try again.',
  tooLarge: 'This region is over 2 GB. Delete it and choose a smaller area.',
  incomplete: 'Part of this download is missing. Try again.',
};

/** Downloads whatever the region lacks. Resolves only once all of it is stored. */
export async function downloadRegion(
  services: Services,
  region: OfflineRegion,
  { signal, onProgress }: StepOptions,
): Promise<void> {
  const steps = [
    downloadPack,
    downloadPlaces,
    ...(region.includesTerrain ? [downloadTerrain] : []),
  ];
  const progressByStep: StepProgress[] = [];
  for (const [stepIndex, runStep] of steps.entries()) {
    const handleStepProgress = (progress: StepProgress): void => {
      progressByStep[stepIndex] = progress;
      const sizeBytes = progressByStep.reduce((sum, step) => sum + step.sizeBytes, 0);
      onProgress({ fraction: (stepIndex + progress.fraction) / steps.length, sizeBytes });
      if (sizeBytes > MAX_REGION_BYTES) throw new DownloadError('tooLarge');
    };
    await runStep(services, region, { signal, onProgress: handleStepProgress });
  }
}

/** Whether the download may succeed later without the user doing anything. */
export function isTransientFailure(error: unknown): boolean {
  return error instanceof DownloadError ? error.reason === 'stalled' : isTransientError(error);
}

export async function describeDownloadFailure(
  { files }: Services,
  error: unknown,
): Promise<string> {
  if ((await files.getDiskSpace()).freeBytes < MIN_FREE_BYTES)
    return 'Your phone is full. Free up some storage and try again.';
  return error instanceof DownloadError ? FAILURE_MESSAGES[error.reason] : describeError(error);
}
