import { createStore } from 'zustand';

import { scopeToServices } from '@/shared/services';

interface SignInPrompt {
  title: string;
  /** The address of a session that has just expired. */
  expiredEmail?: string;
  onSignIn?: () => void;
}

export const getSignInPromptStore = scopeToServices(() =>
  createStore<{ prompt: SignInPrompt | null }>(() => ({ prompt: null })),
);
