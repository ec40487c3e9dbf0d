import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { type CodeRequestResult, codeRequestSchema, type SessionToken } from '@tramo/domain/schemas';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { api } from '../../api/client.ts';
import { useSessionStore } from '../../api/session.ts';
import { CodeForm } from '../../components/code-form.tsx';
import { ErrorNotice } from '../../components/error-notice.tsx';
import { Button, Card, Logo, Notice, Page, Stack, TextField } from '../../components/ui/index.ts';
import styles from './sign-in-page.module.css';

async function requestCode(email: string): Promise<CodeRequestResult> {
  return (await api.post<CodeRequestResult>('/admin/auth/request', { email })).data;
}

async function verifyCode(email: string, code: string): Promise<void> {
  const { data } = await api.post<SessionToken>('/admin/auth/verify', { email, code });
  useSessionStore.setState({ token: data.token, hasExpired: false });
}

function SignInSteps(): ReactNode {
  const hasExpired = useSessionStore((session) => session.hasExpired);
  const form = useForm({ resolver: zodResolver(codeRequestSchema) });
  const codeRequest = useMutation({ mutationFn: requestCode });

  if (codeRequest.isSuccess) {
    const email = codeRequest.variables;
    return (
      <Page title="Check your email" description={`If ${email} is an administrator, a code is on its way.`}>
        <Stack gap="none">
          <CodeForm
            submitLabel="Sign in"
            resendAfterSeconds={codeRequest.data.resendAfterSeconds}
            requestCode={() => requestCode(email)}
            submitCode={(code) => verifyCode(email, code)}
          />
          <Button variant="plain" size="compact" onClick={codeRequest.reset}>
            Use another email
          </Button>
        </Stack>
      </Page>
    );
  }

  return (
    <Page title="Sign in" description="The console is for Tramo administrators.">
      {hasExpired && (
        <Notice role="status" tone="warning" title="Your session ended">
          Sign in again to continue.
        </Notice>
      )}
      <form noValidate onSubmit={form.handleSubmit(({ email }) => codeRequest.mutate(email))}>
        <Stack gap="small">
          <TextField
            autoFocus
            type="email"
            autoComplete="email"
            label="Email"
            error={form.formState.errors.email?.message}
            {...form.register('email')}
          />
          <ErrorNotice title="No code was sent" error={codeRequest.error} />
          <Button type="submit" isLoading={codeRequest.isPending}>
            Email me a code
          </Button>
        </Stack>
      </form>
    </Page>
  );
}

export function SignInPage(): ReactNode {
  return (
    <main className={styles.page}>
      <Logo />
      <Card className={styles.card}>
        <SignInSteps />
      </Card>
    </main>
  );
}
