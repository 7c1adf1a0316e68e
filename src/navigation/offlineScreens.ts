import { AddRegionScreen, OfflineScreen, RegionScreen } from '@/features/offline';

export const offlineScreens = {
  Offline: { screen: OfflineScreen, linking: 'offline' },
  AddRegion: AddRegionScreen,
  Region: RegionScreen,
};
