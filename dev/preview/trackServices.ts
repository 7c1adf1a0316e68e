import type { TrackServices, CoreServices } from '@/shared/services';

export function createPreviewTrackServices(_core: CoreServices): TrackServices {
  return {};
}
