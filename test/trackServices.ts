import type { TrackServices, CoreServices } from '@/shared/services';

export function createFakeTrackServices(_core: CoreServices) {
  return {} satisfies TrackServices;
}
