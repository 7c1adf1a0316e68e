export { ReviewsSection } from './components/ReviewsSection';
export { ReviewFormScreen } from './screens/ReviewFormScreen';
export { ReviewsScreen } from './screens/ReviewsScreen';
