export { CampsiteScreen } from './screens/CampsiteScreen';
export { CampsitesScreen } from './screens/CampsitesScreen';
export { PlaceMapScreen } from './screens/PlaceMapScreen';
export { PlaceScreen } from './screens/PlaceScreen';
export { WaypointsScreen } from './screens/WaypointsScreen';
