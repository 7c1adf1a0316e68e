import { useNavigation } from '@react-navigation/native';

import { useToast } from '@/shared/components';
import { useServices } from '@/shared/services';

import { getRouteChoiceStore } from '../store/routeChoiceStore';
import type { SharedRoute } from '../types';
import { useActiveShare } from './useActiveShare';

/** Returns a function that opens Follow my hike with `route` chosen. */
export function useOpenLiveShare(): (route: SharedRoute | null) => void {
  const navigation = useNavigation();
  const store = getRouteChoiceStore(useServices());
  return (route) => {
    store.setState({ route });
    navigation.navigate('LiveShare');
  };
}

/** Returns a function that offers to share a hike that has just started, unless one is shared. */
export function useLiveShareOffer(): (route: SharedRoute) => void {
  const showToast = useToast();
  const openLiveShare = useOpenLiveShare();
  const isSharing = useActiveShare() !== undefined;
  return (route) => {
    if (!isSharing)
      showToast({
        message: 'Let someone know where you’re going.',
        action: { label: 'Share', onPress: () => openLiveShare(route) },
      });
  };
}
