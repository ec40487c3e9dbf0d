import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ConnectionBanner } from '../../src/components/connection/connection-banner';
import { CODE_LENGTH, CodeField } from '../../src/components/sign-in/code-field';
import { Button, Screen } from '../../src/components/ui';
import { useCountdown } from '../../src/hooks/use-countdown';
import { useCodeRequestMutation, useSignInMutation } from '../../src/hooks/use-sign-in';
import { getErrorMessage, isTransientError } from '../../src/services/api/api-error';
import { useSignInStore } from '../../src/stores/sign-in-store';

export default function SignInCodeScreen(): ReactNode {
  const { email, resendAt } = useSignInStore();
  const [code, setCode] = useState('');
  const resendSeconds = useCountdown(resendAt);
  const resend = useCodeRequestMutation();
  const signIn = useSignInMutation();
  const error = signIn.error ?? resend.error;
  if (!email) return <Redirect href="/sign-in" />;

  function submitCode(digits: string): void {
    signIn.mutate(digits, { onError: (cause) => setCode(isTransientError(cause) ? digits : '') });
  }

  function changeCode(digits: string): void {
    if (signIn.isPending) return;
    setCode(digits);
    signIn.reset();
    resend.reset();
    if (digits.length === CODE_LENGTH) submitCode(digits);
  }

  function resendCode(): void {
    changeCode('');
    resend.mutate(email);
  }

  return (
    <Screen
      title="Check your email"
      subtitle={`We sent a ${resend.isSuccess ? 'new' : '6-digit'} code to ${email.trim()}.`}
      footer={<Button label="Sign in" isLoading={signIn.isPending} onPress={() => submitCode(code)} />}
    >
      <ConnectionBanner
        offlineMessage="Connect to the internet to sign in."
        onRetry={() => submitCode(code)}
      />
      <CodeField value={code} error={error && getErrorMessage(error, 'code')} onChangeText={changeCode} />
      <Button
        label={resendSeconds > 0 ? `Resend code in ${resendSeconds} s` : 'Resend code'}
        variant="link"
        isDisabled={resendSeconds > 0}
        isLoading={resend.isPending}
        onPress={resendCode}
      />
    </Screen>
  );
}
