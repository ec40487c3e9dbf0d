import type { ReactNode } from 'react';

import { ConnectionBanner } from '../../../src/components/connection/connection-banner';
import { NotificationSwitches } from '../../../src/components/settings/notification-switches';
import { SignInRequired } from '../../../src/components/sign-in/sign-in-required';
import { Screen } from '../../../src/components/ui';
import { useSession } from '../../../src/hooks/use-session';

export default function NotificationSettingsScreen(): ReactNode {
  const { isSignedIn } = useSession();
  return (
    <Screen title="Alerts and emails">
      <ConnectionBanner offlineMessage="Connect to the internet to change this." />
      {isSignedIn ? <NotificationSwitches /> : <SignInRequired message="Sign in to get alerts and emails." />}
    </Screen>
  );
}
