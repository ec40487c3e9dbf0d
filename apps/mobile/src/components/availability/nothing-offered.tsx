import { getCountryName } from '@tramo/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '../ui';

export function NothingOffered({ country }: { country: string }): ReactNode {
  return (
    <EmptyState
      icon="globe-outline"
      title={`Nothing is offered in ${getCountryName(country)} yet`}
      message="Your wallet stays yours. Funded agreements continue, and any balance can be moved out."
      action={{ label: 'See why', onPress: () => router.navigate('/availability') }}
      secondaryAction={{ label: 'Wrong country?', onPress: () => router.navigate('/settings/country') }}
    />
  );
}
