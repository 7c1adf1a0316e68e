export { PlaceMapScreen } from './screens/PlaceMapScreen';
export { PlaceScreen } from './screens/PlaceScreen';
