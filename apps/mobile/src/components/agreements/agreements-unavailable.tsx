import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '../ui';

export function AgreementsUnavailable({ reason }: { reason: string }): ReactNode {
  return (
    <EmptyState
      icon="globe-outline"
      title="You can’t start an agreement here"
      message={`${reason} Agreements that are already funded carry on as agreed.`}
      action={{ label: 'See what is offered', onPress: () => router.navigate('/availability') }}
    />
  );
}
