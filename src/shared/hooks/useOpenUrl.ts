import { openURL } from 'expo-linking';

import { useToast } from '../components/Toast';

/** Returns a function that opens a web, `tel:` or maps URL in another app. */
export function useOpenUrl(): (url: string) => void {
  const showToast = useToast();
  return (url) => {
    openURL(url).catch(() => showToast({ message: 'No app on this phone can open that link.' }));
  };
}
