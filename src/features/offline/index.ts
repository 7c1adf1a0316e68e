export { DownloadBadge } from './components/DownloadBadge';
export { TripDownloadButton } from './components/TripDownloadButton';
export { TripReadyNotice } from './components/TripReadyNotice';
export { useOfflineSummary } from './hooks/useRegions';
export { AddRegionScreen } from './screens/AddRegionScreen';
export { OfflineScreen } from './screens/OfflineScreen';
export { RegionScreen } from './screens/RegionScreen';
export { startDownloads, startPlaceIndexRefresh } from './services/offlineStartup.service';
