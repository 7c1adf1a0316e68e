import { useRef } from 'react';

import { useToast } from '@/shared/components';
import { useServices } from '@/shared/services';
import { getSession } from '@/shared/sync';

import { getSignInPromptStore } from '../store/signInPromptStore';

/**
 * Returns a function that runs `action` now, or for a guest after sign-in under `signInTitle`.
 * It reports a failed save, and ignores a second tap while an action runs.
 */
export function useAccountAction(
  signInTitle = 'Sign in to continue',
): (action: () => unknown) => void {
  const services = useServices();
  const showToast = useToast();
  const isRunningRef = useRef(false);
  return (action) => {
    async function runAction(): Promise<void> {
      if (isRunningRef.current) return;
      isRunningRef.current = true;
      try {
        await action();
      } catch {
        showToast({ message: 'Couldn’t save that. Free up some storage and try again.' });
      }
      isRunningRef.current = false;
    }
    if (getSession(services)) void runAction();
    else
      getSignInPromptStore(services).setState({
        prompt: { title: signInTitle, onSignIn: runAction },
      });
  };
}
