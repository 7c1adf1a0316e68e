export { ActivityStats } from './components/ActivityStats';
export { ActivityTextFields } from './components/ActivityTextFields';
export { LastHikeCard } from './components/LastHikeCard';
export { TrackMap } from './components/TrackMap';
export { refreshActivities, useActivityTotals } from './hooks/useActivities';
export { ActivitiesScreen } from './screens/ActivitiesScreen';
export { ActivityMapScreen } from './screens/ActivityMapScreen';
export { ActivityScreen } from './screens/ActivityScreen';
export { EditActivityScreen } from './screens/EditActivityScreen';
export { ImportScreen } from './screens/ImportScreen';
export { insertActivity, readActivity } from './services/activity.repository';
export {
  formatPace,
  formatTimer,
  SAVE_FAILURE_MESSAGE,
  validateActivityName,
} from './services/activityText.service';
export { buildTrackOverlay } from './services/trackOverlay.service';
export type { ActivityText } from './types';
