export { useShownUserMapOverlays } from './hooks/useShownUserMapOverlays';
export { useUserMapsSummary } from './hooks/useUserMapsSummary';
export { UserMapScreen } from './screens/UserMapScreen';
export { UserMapsScreen } from './screens/UserMapsScreen';
export { findPressedUserFeature } from './services/mapPress.service';
