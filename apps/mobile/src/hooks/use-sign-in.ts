import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { requestCode, startSession, verifyCode } from '../services/auth';
import { useSignInStore } from '../stores/sign-in-store';
import { useAppStage } from './use-app-stage';

export function useCodeRequestMutation(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: requestCode,
    onSuccess: ({ resendAfterSeconds }) =>
      useSignInStore.setState({ resendAt: Date.now() + resendAfterSeconds * 1000, emailToken: null }),
  });
}

export function useSignInMutation(): UseMutationResult<unknown, Error, string> {
  const isFirstSignIn = useAppStage() === 'signIn';
  return useMutation({
    async mutationFn(code: string) {
      const draft = useSignInStore.getState();
      const emailToken = draft.emailToken ?? (await verifyCode(draft.email, code));
      useSignInStore.setState({ emailToken });
      const country = (isFirstSignIn && draft.country) || undefined;
      if (await startSession({ emailToken, country }))
        useSignInStore.setState(useSignInStore.getInitialState());
    },
  });
}
