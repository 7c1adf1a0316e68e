import { useToast } from '@/shared/components';
import { getUserLocationStore } from '@/shared/location/userLocationStore';
import { useServices } from '@/shared/services';

/** Returns a function that asks for location and resolves to whether fixes will arrive. */
export function useRequestLocation(): () => Promise<boolean> {
  const services = useServices();
  const showToast = useToast();
  return async () => {
    const store = getUserLocationStore(services);
    await store.getState().requestPermission();
    const { permission, isEnabled } = store.getState();
    if (!isEnabled) {
      showToast({ message: 'Location is switched off. Turn it on in your phone’s settings.' });
    } else if (permission.status !== 'granted') {
      showToast({
        message: 'Allow location to see where you are.',
        action: { label: 'Settings', onPress: () => void services.location.openSettings() },
      });
    }
    return isEnabled && permission.status === 'granted';
  };
}
