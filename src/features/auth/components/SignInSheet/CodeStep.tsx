import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, ButtonRow, Text, TextField } from '@/shared/components';
import { fontFamilies } from '@/shared/design';
import { useCurrentTime } from '@/shared/hooks';
import { useServices } from '@/shared/services';
import { describeRejection } from '@/shared/sync';

import { requestSignInCode, signIn } from '../../services/session.service';

const CODE_LENGTH = 6;
const RESEND_DELAY_S = 30;

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
  onSignIn: () => void;
}

/** Takes the code, typed, pasted or autofilled, and submits it once it is complete. */
export function CodeStep({ email, onChangeEmail, onSignIn }: CodeStepProps): ReactNode {
  const services = useServices();
  const [code, setCode] = useState('');
  const [sentAtMs, setSentAtMs] = useState(Date.now);
  const elapsedS = Math.max(Math.floor((useCurrentTime(1000) - sentAtMs) / 1000), 0);
  const canResend = elapsedS >= RESEND_DELAY_S;

  const submission = useMutation({
    mutationFn: (completeCode: string) => signIn(services, email, completeCode),
    onSuccess: onSignIn,
  });
  const resend = useMutation({
    mutationFn: () => requestSignInCode(services, email),
    onMutate: submission.reset,
    onSuccess() {
      setSentAtMs(Date.now());
      setCode('');
    },
  });
  const error = submission.error ?? resend.error;

  // The field has no maxLength, which would cut a pasted "123 456" before its digits are read.
  const handleCodeChange = (text: string): void => {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    setCode(digits);
    if (digits.length === CODE_LENGTH && digits !== code) submission.mutate(digits);
  };

  return (
    <>
      <Text color="textSecondary">
        We sent a {resend.isSuccess && 'new '}code to <Text variant="bodyStrong">{email}</Text>. It
        works for 10 minutes.
      </Text>
      <TextField
        label="6-digit code"
        error={error && describeRejection(error)}
        value={code}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={handleCodeChange}
        style={styles.code}
      />
      <Button
        label="Continue"
        isDisabled={code.length < CODE_LENGTH}
        isLoading={submission.isPending}
        onPress={() => submission.mutate(code)}
      />
      <ButtonRow>
        <Button
          label={canResend ? 'Resend code' : `Resend in ${RESEND_DELAY_S - elapsedS} s`}
          emphasis="text"
          isCompact
          isDisabled={!canResend}
          isLoading={resend.isPending}
          onPress={() => resend.mutate()}
        />
        <Button label="Change email" emphasis="text" isCompact onPress={onChangeEmail} />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fontFamilies.bold, fontSize: 28, letterSpacing: 8, textAlign: 'center' },
});
