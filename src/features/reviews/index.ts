export { AddReviewButton } from './components/AddReviewButton';
export { ReviewsSection } from './components/ReviewsSection';
export { ReviewFormScreen } from './screens/ReviewFormScreen';
export { ReviewsScreen } from './screens/ReviewsScreen';
