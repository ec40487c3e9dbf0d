import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ConnectionBanner } from '../../src/components/connection/connection-banner';
import { NotificationList } from '../../src/components/notifications/notification-list';
import { SignInRequired } from '../../src/components/sign-in/sign-in-required';
import { IconButton, Screen } from '../../src/components/ui';
import { useNotificationsQuery } from '../../src/hooks/use-notifications';
import { useSession } from '../../src/hooks/use-session';

export default function NotificationsScreen(): ReactNode {
  const { isSignedIn } = useSession();
  const { dataUpdatedAt } = useNotificationsQuery();
  return (
    <Screen
      title="Notifications"
      isScrollable={false}
      headerRight={
        <IconButton
          icon="options-outline"
          label="Notification settings"
          onPress={() => router.push('/settings/notifications')}
        />
      }
    >
      <ConnectionBanner updatedAt={dataUpdatedAt} />
      {isSignedIn ? <NotificationList /> : <SignInRequired message="Sign in to see your notifications." />}
    </Screen>
  );
}
