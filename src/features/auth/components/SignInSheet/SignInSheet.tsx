import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { Notice, Sheet } from '@/shared/components';
import { playSuccessHaptic } from '@/shared/haptics';
import { useServices } from '@/shared/services';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { getSignInPromptStore } from '../../store/signInPromptStore';

/** Shows sign-in over the current screen, so that a form or a recording stays as it is. */
export function SignInSheetHost(): ReactNode {
  const store = getSignInPromptStore(useServices());
  const { prompt } = useStore(store);
  if (!prompt) return null;
  const handleClose = (): void => store.setState({ prompt: null });
  const handleSignIn = (): void => {
    playSuccessHaptic();
    handleClose();
    prompt.onSignIn?.();
  };
  return (
    // With `confirmClose` set, a stray tap on the backdrop does not discard a requested code.
    <Sheet title={prompt.title} confirmClose={async () => true} onClose={handleClose}>
      <SignInSteps expiredEmail={prompt.expiredEmail} onSignIn={handleSignIn} />
    </Sheet>
  );
}

interface SignInStepsProps {
  expiredEmail?: string;
  onSignIn: () => void;
}

function SignInSteps({ expiredEmail, onSignIn }: SignInStepsProps): ReactNode {
  const [email, setEmail] = useState(expiredEmail ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);
  if (isCodeSent)
    return (
      <CodeStep
        email={email.trim()}
        onChangeEmail={() => setIsCodeSent(false)}
        onSignIn={onSignIn}
      />
    );
  return (
    <>
      {expiredEmail !== undefined && (
        <Notice
          icon="account-clock-outline"
          title="You’ve been signed out"
          message="Your hikes, downloads and unsent changes are still on this phone."
        />
      )}
      <EmailStep email={email} onEmailChange={setEmail} onCodeSent={() => setIsCodeSent(true)} />
    </>
  );
}
