import { useNavigation } from '@react-navigation/native';

import { useToast } from '@/shared/components';

import { useActiveShare } from './useActiveShare';

/** Returns a function that reminds the user of a share that is still active after the hike. */
export function useLiveShareReminder(): () => void {
  const navigation = useNavigation();
  const showToast = useToast();
  const isSharing = useActiveShare() !== undefined;
  return () => {
    if (isSharing)
      showToast({
        message: 'Back safely? Stop sharing, or your page will mark you overdue.',
        action: { label: 'View', onPress: () => navigation.navigate('LiveShare') },
      });
  };
}
