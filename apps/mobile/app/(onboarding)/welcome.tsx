import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { WelcomeCard } from '../../src/components/onboarding/welcome-card';
import { Button, FadeIn, Logo, Notice, Screen, Text } from '../../src/components/ui';
import { SPACING } from '../../src/constants/theme';
import { useHasLargeText } from '../../src/hooks/use-has-large-text';
import { useIsCompact } from '../../src/hooks/use-is-compact';
import { createWalletDraft } from '../../src/stores/onboarding-store';
import { usePendingLinkStore } from '../../src/stores/pending-link-store';

function startCreation(): void {
  createWalletDraft();
  router.push('/create');
}

export default function WelcomeScreen(): ReactNode {
  const { shareCode } = usePendingLinkStore();
  const isCompact = useIsCompact();
  const hasRoomForCard = !useHasLargeText() && !(isCompact && shareCode);
  const titleVariant = isCompact ? 'title' : 'display';

  return (
    <Screen
      headerLeft={<Logo hasWordmark />}
      footer={
        <>
          <Button label="Create wallet" onPress={startCreation} />
          <Button label="Restore wallet" variant="secondary" onPress={() => router.push('/restore')} />
          <Text variant="caption" color="secondary" align="center" style={styles.disclaimer}>
            Tramo is payment software, not a bank.
          </Text>
        </>
      }
    >
      {shareCode && (
        <Notice tone="accent" icon="link" title="An agreement is waiting for you">
          Set up your wallet and we’ll open it.
        </Notice>
      )}
      <FadeIn style={styles.illustration}>{hasRoomForCard && <WelcomeCard isCompact={isCompact} />}</FadeIn>
      <Text variant={titleVariant}>
        Pay and get paid,{'\n'}
        <Text variant={titleVariant} color="secondary" role="none">
          one step at a time.
        </Text>
      </Text>
      <Text color="secondary">A wallet with protected milestone payments. Your keys stay on this phone.</Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { flexGrow: 1, justifyContent: 'center' },
  disclaimer: { marginTop: SPACING.xs },
});
