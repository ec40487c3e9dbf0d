import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { MarketAvailability } from '../../utils/market-availability';
import { EmptyState, Screen } from '../ui';

export function SendUnavailableScreen({ availability }: { availability: MarketAvailability }): ReactNode {
  const restriction = availability.describeRestriction({ feature: 'send' });
  return (
    <Screen headerCenter="Send">
      {restriction ? (
        <EmptyState
          icon="globe-outline"
          title={restriction}
          message="You can always move out a balance that you already hold."
          action={{ label: 'See what’s available', onPress: () => router.replace('/availability') }}
        />
      ) : (
        <EmptyState
          icon="wallet-outline"
          title="Nothing to send yet"
          message="Share your address to receive your first payment."
          action={{ label: 'Show my address', onPress: () => router.replace('/receive') }}
        />
      )}
    </Screen>
  );
}
