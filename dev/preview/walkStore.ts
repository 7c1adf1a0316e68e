import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

import type { LonLat } from '@/shared/geo/coordinates';

/** The simulated hiker and the parts of the phone that a hike involves. */
export interface WalkState {
  /** Simulated seconds per real second. At 0 there is no GPS signal. */
  speedFactor: number;
  isResting: boolean;
  isOffRoute: boolean;
  isScreenLocked: boolean;
  areNotificationsAllowed: boolean;
  isLocationTaskRunning: boolean;
  distanceAlongM: number;
  /** Null while the hiker is on the path. */
  detourPosition: LonLat | null;
  /** How far fast walking has put the phone's clock ahead. */
  clockOffsetMs: number;
  notificationText: string;
  receivedCourseNames: string[];
}

export const walkStore = createStore<WalkState>()(
  persist(
    (): WalkState => ({
      speedFactor: 1,
      isResting: false,
      isOffRoute: false,
      isScreenLocked: false,
      areNotificationsAllowed: true,
      isLocationTaskRunning: false,
      distanceAlongM: 0,
      detourPosition: null,
      clockOffsetMs: 0,
      notificationText: '',
      receivedCourseNames: [],
    }),
    { name: 'simulatedWalk', partialize: (state) => ({ ...state, isScreenLocked: false }) },
  ),
);
