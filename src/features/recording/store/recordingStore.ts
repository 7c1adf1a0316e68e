import { createStore, useStore } from 'zustand';

import { scopeToServices, useServices } from '@/shared/services';

import type { FollowedRoute } from '../services/followedRoute.service';
import { type Guidance, INITIAL_GUIDANCE } from '../services/guidance.service';
import { EMPTY_TRACK, type FilteredTrack } from '../services/trackFilter.service';
import type { Recording } from '../types';

export interface RecordingState {
  recording: Recording | null;
  track: FilteredTrack;
  route: FollowedRoute | null;
  guidance: Guidance;
  /** Whether changes are held in memory only, because the last write failed. */
  hasWriteFailed: boolean;
}

export const IDLE_STATE: RecordingState = {
  recording: null,
  track: EMPTY_TRACK,
  route: null,
  guidance: INITIAL_GUIDANCE,
  hasWriteFailed: false,
};

/** Only the `Recorder` writes to this store. */
export const getRecordingStore = scopeToServices(() => createStore(() => IDLE_STATE));

export function useRecordingState<Value>(selector: (state: RecordingState) => Value): Value {
  return useStore(getRecordingStore(useServices()), selector);
}
