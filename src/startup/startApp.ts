import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { loadAsync as loadFonts } from 'expo-font';

import { startBookmarkDownloads } from '@/features/bookmarks';
import { startCourseQueue } from '@/features/devices';
import { installBundledMap, loadHomeCamera, startPrimaryMapRetry } from '@/features/map';
import { startDownloads, startPlaceIndexRefresh } from '@/features/offline';
import { getRecorder } from '@/features/recording';
import { startQueryRefresh } from '@/shared/api';
import { startUserLocationWatch } from '@/shared/location/userLocationStore';
import type { Services, Unsubscribe } from '@/shared/services';

import { acquireSync } from './acquireSync';

/** Loads what the first screen needs and starts background work. It never waits for the network. */
export async function startApp(services: Services): Promise<Unsubscribe> {
  await Promise.all([
    loadFonts({
      Inter_400Regular,
      Inter_500Medium,
      Inter_600SemiBold,
      Inter_700Bold,
      ...MaterialCommunityIcons.font,
    }),
    loadHomeCamera(services),
    // On a full disk the app must still open; it then has no backup map.
    installBundledMap(services).catch(() => undefined),
  ]);
  await getRecorder(services).restoreRecording();
  const stopCallbacks = [
    // Also loads the preferences, which the first screen needs.
    await acquireSync(services),
    await startUserLocationWatch(services),
    startQueryRefresh(services),
    startPrimaryMapRetry(services),
    await startDownloads(services),
    startPlaceIndexRefresh(services),
    startCourseQueue(services),
    startBookmarkDownloads(services),
  ];
  return () => stopCallbacks.forEach((stop) => stop());
}
