import { useToast } from '../components/Toast';
import { useServices } from '../services';
import { type Preferences, updatePreferences } from './preferencesStore';

/** Returns a function that applies preferences at once and reports a failure to store them. */
export function useUpdatePreferences(): (changes: Partial<Preferences>) => void {
  const services = useServices();
  const showToast = useToast();
  return (changes) => {
    updatePreferences(services, changes).catch(() =>
      showToast({ message: 'Couldn’t save this setting. Free up some storage and try again.' }),
    );
  };
}
