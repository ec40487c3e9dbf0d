import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { type CodeRequestResult, codeVerificationSchema } from '@tramo/domain/schemas';
import { type ReactNode, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { ErrorNotice } from './error-notice.tsx';
import { Button, CodeField, Stack } from './ui/index.ts';

const codeFormSchema = codeVerificationSchema.pick({ code: true });

interface CodeFormProps {
  submitLabel: string;
  /** From the request that sent the first code. */
  resendAfterSeconds: number;
  requestCode: () => Promise<CodeRequestResult>;
  submitCode: (code: string) => Promise<unknown>;
}

/** Takes an emailed one-time code, and offers a new one once the resend interval has passed. */
export function CodeForm({
  submitLabel,
  resendAfterSeconds,
  requestCode,
  submitCode,
}: CodeFormProps): ReactNode {
  const form = useForm({ resolver: zodResolver(codeFormSchema) });
  const [remainingSeconds, setRemainingSeconds] = useState(resendAfterSeconds);
  const submission = useMutation({
    mutationFn: submitCode,
    onError: ({ message }) => form.setError('code', { message }, { shouldFocus: true }),
  });
  const resend = useMutation({
    mutationFn: requestCode,
    onSuccess: (result) => {
      setRemainingSeconds(result.resendAfterSeconds);
      form.resetField('code', { defaultValue: '' });
      form.setFocus('code');
    },
  });

  useEffect(() => {
    if (remainingSeconds === 0) return;
    const timer = setTimeout(() => setRemainingSeconds(remainingSeconds - 1), 1000);
    return () => clearTimeout(timer);
  }, [remainingSeconds]);

  return (
    <form noValidate onSubmit={form.handleSubmit(({ code }) => submission.mutate(code))}>
      <Stack gap="small">
        <CodeField
          autoFocus
          label="6-digit code"
          hint={resend.isSuccess ? 'We sent a new code.' : undefined}
          error={form.formState.errors.code?.message}
          {...form.register('code')}
        />
        <ErrorNotice title="No new code was sent" error={resend.error} />
        <Button type="submit" isLoading={submission.isPending}>
          {submitLabel}
        </Button>
        <Button
          variant="plain"
          size="compact"
          disabled={remainingSeconds > 0}
          isLoading={resend.isPending}
          onClick={() => resend.mutate()}
        >
          {remainingSeconds > 0 ? `Send a new code in ${remainingSeconds} s` : 'Send a new code'}
        </Button>
      </Stack>
    </form>
  );
}
