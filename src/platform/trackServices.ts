import type { TrackServices, CoreServices } from '@/shared/services';

export function createTrackServices(_core: CoreServices): TrackServices {
  return {};
}
