import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '../ui';

export function SignInRequired({ message }: { message: string }): ReactNode {
  return (
    <EmptyState
      icon="mail-outline"
      title="You’re signed out"
      message={message}
      action={{ label: 'Sign in', onPress: () => router.push('/sign-in') }}
    />
  );
}
