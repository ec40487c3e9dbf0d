import type { NotificationPreferences } from '@tramo/domain/schemas';
import type { ReactNode } from 'react';

import { usePushPermissionQuery } from '../../hooks/use-notifications';
import { useProfileMutation, useProfileQuery } from '../../hooks/use-profile';
import { getErrorMessage } from '../../services/api/api-error';
import { getServices } from '../../services/registry';
import { QueryFallback } from '../connection/query-fallback';
import { Notice, RowGroup, SkeletonRows, SwitchRow, Text, type IconName } from '../ui';

const SWITCHES: { name: keyof NotificationPreferences; icon: IconName; title: string; subtitle: string }[] = [
  {
    name: 'alerts',
    icon: 'notifications-outline',
    title: 'Alerts',
    subtitle: 'On this phone, while Tramo is open',
  },
  {
    name: 'updateEmails',
    icon: 'mail-outline',
    title: 'Update emails',
    subtitle: 'Accepted, funded, delivered, disputed or paid',
  },
  {
    name: 'reminderEmails',
    icon: 'alarm-outline',
    title: 'Reminder emails',
    subtitle: 'Before a deadline or the end of a review',
  },
];

export function NotificationSwitches(): ReactNode {
  const profileQuery = useProfileQuery();
  const savedPreferences = profileQuery.data?.notificationPreferences;
  const permission = usePushPermissionQuery().data;
  const update = useProfileMutation();
  if (!savedPreferences) return <QueryFallback query={profileQuery} skeleton={<SkeletonRows />} />;
  const preferences = {
    ...savedPreferences,
    ...(update.isPending && update.variables.notificationPreferences),
  };

  return (
    <>
      {update.error && (
        <Notice tone="danger" title="Not saved">
          {getErrorMessage(update.error)}
        </Notice>
      )}
      <RowGroup>
        {SWITCHES.map(({ name, ...row }) => (
          <SwitchRow
            key={name}
            {...row}
            value={preferences[name]}
            onValueChange={(value) => update.mutate({ notificationPreferences: { [name]: value } })}
          />
        ))}
      </RowGroup>
      {preferences.alerts && permission === 'denied' && (
        <Notice
          icon="notifications-off-outline"
          title="This phone blocks Tramo’s alerts"
          action={{ label: 'Open phone settings', onPress: getServices().openSystemSettings }}
        >
          Everything else works, and emails still arrive.
        </Notice>
      )}
      <Text variant="caption" color="secondary">
        We always email you about a delivery that can be released automatically, so you don’t miss your
        review.
      </Text>
    </>
  );
}
