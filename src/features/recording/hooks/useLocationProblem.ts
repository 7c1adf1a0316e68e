import { useUserLocation } from '@/shared/location/userLocationStore';
import type { LocationPermission } from '@/shared/services';

interface LocationProblem {
  title: string;
  message: string;
}

const SWITCHED_OFF: LocationProblem = {
  title: 'Location is switched off',
  message: 'Turn on Location in your phone’s settings to record. GPS works without a signal.',
};
const DENIED: LocationProblem = {
  title: 'Tarnway can’t use your location',
  message: 'To record, open Settings and allow location while using the app.',
};
const APPROXIMATE: LocationProblem = {
  title: 'Your location is only approximate',
  message: 'That can be a mile out. To record, open Settings and turn on Precise Location.',
};

/** Returns what prevents a recording, with its remedy. A prompt not yet shown is no problem. */
export function findLocationProblem({
  permission,
  isEnabled,
}: {
  permission: LocationPermission;
  isEnabled: boolean;
}): LocationProblem | null {
  if (!isEnabled) return SWITCHED_OFF;
  if (permission.status === 'denied') return DENIED;
  return permission.status === 'granted' && !permission.isPrecise ? APPROXIMATE : null;
}

export function useLocationProblem(): LocationProblem | null {
  return useUserLocation(findLocationProblem);
}
