import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useAppStage } from '../../src/hooks/use-app-stage';

export default function OnboardingLayout(): ReactNode {
  return (
    <Stack screenOptions={{ headerShown: false }}>
      {/* Recovery shares the restore screens, and must never lead to a new key. */}
      <Stack.Protected guard={useAppStage() === 'onboarding'}>
        <Stack.Screen name="welcome" />
        <Stack.Screen name="create" />
        <Stack.Screen name="backup-check" />
      </Stack.Protected>
      <Stack.Screen name="restore" />
    </Stack>
  );
}
