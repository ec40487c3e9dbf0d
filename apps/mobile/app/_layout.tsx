import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { AppProviders } from '../src/components/app/app-providers';
import { AppLock } from '../src/components/lock/app-lock';
import { useAppStage } from '../src/hooks/use-app-stage';
import { useAppStartup } from '../src/hooks/use-app-startup';
import { useConnectionMonitor } from '../src/hooks/use-connection-monitor';
import { useSession } from '../src/hooks/use-session';

export { CrashScreen as ErrorBoundary } from '../src/components/app/crash-screen';

export default function RootLayout(): ReactNode {
  const isReady = useAppStartup();
  const stage = useAppStage();
  const { isSignedIn } = useSession();
  useConnectionMonitor();
  if (!isReady) return null;

  return (
    <AppProviders>
      <AppLock>
        {/* When a guard removes every open screen, the stack falls back to `index`, which redirects. */}
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="index" options={{ animation: 'none' }} />
          <Stack.Protected guard={stage === 'onboarding' || stage === 'recovery'}>
            <Stack.Screen name="(onboarding)" options={{ animation: 'fade' }} />
          </Stack.Protected>
          <Stack.Protected guard={stage === 'recovery'}>
            <Stack.Screen name="(lock)/recover" options={{ animation: 'fade' }} />
          </Stack.Protected>
          <Stack.Protected guard={stage === 'signIn' || (stage === 'main' && !isSignedIn)}>
            <Stack.Screen name="sign-in" />
          </Stack.Protected>
          <Stack.Protected guard={stage === 'main'}>
            <Stack.Screen name="(main)" options={{ animation: 'fade' }} />
          </Stack.Protected>
          <Stack.Screen name="a/[code]" options={{ animation: 'none' }} />
        </Stack>
      </AppLock>
    </AppProviders>
  );
}
