export { AlternativeCampgrounds } from './components/AlternativeCampgrounds';
export { AvailabilityStrip } from './components/AvailabilityStrip';
export { NotifyButton } from './components/NotifyButton';
export { SiteStatusBadge } from './components/SiteStatusBadge';
export { useIsCampgroundFull, useSiteAvailability } from './hooks/useAvailability';
export { useWatchesSummary } from './hooks/useWatches';
export { AlertsScreen } from './screens/AlertsScreen';
export { formatLivePrice } from './services/availabilityText.service';
export type { SiteAvailability } from './types';
