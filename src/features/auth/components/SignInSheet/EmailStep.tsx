import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Button, Text, TextField } from '@/shared/components';
import { useServices } from '@/shared/services';
import { describeRejection } from '@/shared/sync';

import { requestSignInCode } from '../../services/session.service';

interface EmailStepProps {
  email: string;
  onEmailChange: (email: string) => void;
  onCodeSent: () => void;
}

/** Asks for the address and sends it a code. */
export function EmailStep({ email, onEmailChange, onCodeSent }: EmailStepProps): ReactNode {
  const services = useServices();
  const delivery = useMutation({
    mutationFn: () => requestSignInCode(services, email.trim()),
    onSuccess: onCodeSent,
  });
  const isEmpty = email.trim() === '';
  const handleSubmit = (): void => {
    if (!isEmpty && !delivery.isPending) delivery.mutate();
  };
  return (
    <>
      <Text color="textSecondary">
        We’ll email you a code, so there’s no password to remember. New here? This creates your
        account.
      </Text>
      <TextField
        label="Email"
        placeholder="you@example.com"
        hint="Used only for sign-in and the alerts you ask for."
        error={delivery.error && describeRejection(delivery.error)}
        value={email}
        maxLength={254}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={onEmailChange}
        onSubmitEditing={handleSubmit}
      />
      <Button
        label="Email me a code"
        isDisabled={isEmpty}
        isLoading={delivery.isPending}
        onPress={handleSubmit}
      />
    </>
  );
}
