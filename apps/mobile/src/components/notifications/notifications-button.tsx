import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useLatestNotificationsQuery } from '../../hooks/use-notifications';
import { useSession } from '../../hooks/use-session';
import { Circle, IconButton } from '../ui';

export function NotificationsButton(): ReactNode {
  const { isSignedIn } = useSession();
  const unreadCount = useLatestNotificationsQuery().data?.unreadCount ?? 0;
  const hasUnread = isSignedIn && unreadCount > 0;
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={hasUnread ? `Notifications, ${unreadCount} unread` : 'Notifications'}
        onPress={() => router.push('/notifications')}
      />
      {hasUnread && (
        <View style={styles.dot}>
          <Circle diameter={SPACING.md} color="accent" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ dot: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' } });
