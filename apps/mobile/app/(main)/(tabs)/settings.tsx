import Constants from 'expo-constants';
import type { ReactNode } from 'react';

import { ConnectionBanner } from '../../../src/components/connection/connection-banner';
import { AccountSection } from '../../../src/components/settings/account-section';
import { PreferencesSection } from '../../../src/components/settings/preferences-section';
import { ProfileCard } from '../../../src/components/settings/profile-card';
import { SecuritySection } from '../../../src/components/settings/security-section';
import { Screen, Text } from '../../../src/components/ui';

export default function SettingsScreen(): ReactNode {
  return (
    <Screen isTab title="Settings">
      <ConnectionBanner />
      <ProfileCard />
      <SecuritySection />
      <PreferencesSection />
      <AccountSection />
      <Text variant="caption" color="secondary" align="center">
        Tramo {Constants.expoConfig?.version} · Payment software, not a bank
      </Text>
    </Screen>
  );
}
