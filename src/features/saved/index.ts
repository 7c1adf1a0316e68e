export { SavedScreen } from './screens/SavedScreen';
