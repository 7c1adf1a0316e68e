import type { ReactNode } from 'react';

import { SignInButton } from '@/features/auth';
import { EmptyState, Screen } from '@/shared/components';

/** Replaces an account page while there is no session. */
export function SignedOutPage({ title }: { title: string }): ReactNode {
  return (
    <Screen title={title}>
      <EmptyState
        title="You’re signed out"
        message="Sign in to see your account and sync your changes."
        icon="account-outline"
      >
        <SignInButton />
      </EmptyState>
    </Screen>
  );
}
