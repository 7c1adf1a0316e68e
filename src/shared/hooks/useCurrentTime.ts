import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Returns epoch milliseconds, updated every `intervalMs` and when the app is foregrounded. */
export function useCurrentTime(intervalMs = 30_000): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const updateTime = (): void => setNowMs(Date.now());
    const timer = setInterval(updateTime, intervalMs);
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);
  return nowMs;
}
