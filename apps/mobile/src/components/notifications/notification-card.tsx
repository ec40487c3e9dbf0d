import type { Notification, NotificationType } from '@tramo/domain/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type Tone } from '../../constants/theme';
import { useFormat } from '../../hooks/use-format';
import { capitalizeText } from '../../utils/text';
import { Card, Circle, IconCircle, Text, type IconName } from '../ui';

const ICONS: Record<NotificationType, { icon: IconName; tone: Tone }> = {
  accepted: { icon: 'checkmark', tone: 'accent' },
  funded: { icon: 'shield-checkmark-outline', tone: 'success' },
  protectionLost: { icon: 'warning-outline', tone: 'danger' },
  protectionRestored: { icon: 'shield-checkmark-outline', tone: 'success' },
  delivered: { icon: 'cube-outline', tone: 'accent' },
  reviewEnding: { icon: 'hourglass-outline', tone: 'warning' },
  deadlineNear: { icon: 'calendar-outline', tone: 'warning' },
  disputed: { icon: 'flag-outline', tone: 'danger' },
  statementAdded: { icon: 'chatbubble-outline', tone: 'accent' },
  decided: { icon: 'ribbon-outline', tone: 'accent' },
  released: { icon: 'lock-open-outline', tone: 'success' },
  refunded: { icon: 'return-down-back', tone: 'success' },
  payoutFailed: { icon: 'warning-outline', tone: 'danger' },
  approvalBlocked: { icon: 'warning-outline', tone: 'warning' },
  expired: { icon: 'time-outline', tone: 'neutral' },
};

export function NotificationCard({
  notification,
  now,
}: {
  notification: Notification;
  now: Date;
}): ReactNode {
  const { type, title, body, agreementId, isRead, createdAt } = notification;
  const time = capitalizeText(useFormat().formatRelativeDateTime(createdAt, now));
  return (
    <Card
      label={`${isRead ? '' : 'Unread. '}${title}. ${body} ${time}`}
      onPress={() => router.push(`/agreement/${agreementId}`)}
      style={styles.card}
    >
      <IconCircle {...ICONS[type]} />
      <View style={styles.texts}>
        <Text variant="rowTitle">{title}</Text>
        <Text variant="caption" color="secondary">
          {body}
        </Text>
        <Text variant="pill" color={isRead ? 'secondary' : 'accent'}>
          {time}
        </Text>
      </View>
      {!isRead && <Circle diameter={SPACING.sm} color="accent" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', marginBottom: SPACING.md },
  texts: { flex: 1, gap: SPACING.xs },
});
