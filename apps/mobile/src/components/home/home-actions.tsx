import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useIsOnline } from '../../hooks/use-is-online';
import { startSend } from '../../send/start-send';
import type { MarketAvailability } from '../../utils/market-availability';
import { ActionButton } from '../ui';

export function HomeActions({ availability }: { availability: MarketAvailability }): ReactNode {
  const isOnline = useIsOnline();
  return (
    <View style={styles.actions}>
      {availability.isOffered({ feature: 'send' }) && (
        <ActionButton isPrimary icon="arrow-up" label="Send" isDisabled={!isOnline} onPress={startSend} />
      )}
      <ActionButton icon="arrow-down" label="Receive" onPress={() => router.navigate('/receive')} />
      {availability.isOffered({ feature: 'agreements' }) && (
        <ActionButton
          icon="shield-checkmark-outline"
          label="Agreements"
          onPress={() => router.navigate('/agreements')}
        />
      )}
      <ActionButton icon="time-outline" label="Activity" onPress={() => router.navigate('/activity')} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md, paddingVertical: SPACING.xs },
});
