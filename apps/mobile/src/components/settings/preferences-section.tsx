import { getCountryName } from '@tramo/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useProfileQuery } from '../../hooks/use-profile';
import { useSettingsStore } from '../../stores/settings-store';
import { ListRow, RowGroup, SectionLabel } from '../ui';
import { ChoiceRow } from './choice-row';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'Same as phone' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function PreferencesSection(): ReactNode {
  const { appearance } = useSettingsStore();
  const profile = useProfileQuery().data;

  return (
    <>
      <SectionLabel>Preferences</SectionLabel>
      <RowGroup>
        <ListRow
          icon="globe-outline"
          title="Country"
          subtitle={profile && getCountryName(profile.country)}
          onPress={() => router.push('/settings/country')}
        />
        <ListRow
          icon="cash-outline"
          title="Currency"
          subtitle={profile?.fiatCurrency}
          onPress={() => router.push('/settings/currency')}
        />
        <ChoiceRow
          icon="contrast-outline"
          title="Appearance"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={(value) => useSettingsStore.setState({ appearance: value })}
        />
        <ListRow
          icon="notifications-outline"
          title="Notifications"
          subtitle="Alerts and emails"
          onPress={() => router.push('/settings/notifications')}
        />
      </RowGroup>
    </>
  );
}
