import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '@/shared/components';
import { useServices } from '@/shared/services';

import { getSignInPromptStore } from '../store/signInPromptStore';

/** Opens sign-in with no action to resume. */
export function SignInButton(props: Pick<ButtonProps, 'isCompact'>): ReactNode {
  const store = getSignInPromptStore(useServices());
  return (
    <Button
      {...props}
      label="Sign in"
      onPress={() => store.setState({ prompt: { title: 'Sign in to Tarnway' } })}
    />
  );
}
