import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useDeviceUnlock } from '../../hooks/use-device-unlock';
import { useSettingsStore } from '../../stores/settings-store';
import { useWalletStore } from '../../stores/wallet-store';
import { ListRow, RowGroup, SectionLabel } from '../ui';
import { ChoiceRow } from './choice-row';
import { DeviceUnlockRow } from './device-unlock-row';
import { OtherPhonesRow } from './other-phones-row';

const AUTO_LOCK_OPTIONS = [
  { value: 0, label: 'Immediately' },
  { value: 60, label: 'After 1 minute' },
  { value: 300, label: 'After 5 minutes' },
  { value: 3600, label: 'After 1 hour' },
];

export function SecuritySection(): ReactNode {
  const { autoLockSeconds } = useSettingsStore();
  const usesPin = useWalletStore((state) => state.unlockMethod === 'pin');
  const deviceMethod = useDeviceUnlock();

  return (
    <>
      <SectionLabel>Security</SectionLabel>
      <RowGroup>
        <ListRow
          icon="key-outline"
          title="Recovery words"
          subtitle="Your only backup"
          onPress={() => router.push('/settings/recovery-words')}
        />
        {usesPin && (
          <ListRow icon="keypad-outline" title="Change PIN" onPress={() => router.push('/settings/pin')} />
        )}
        {deviceMethod && <DeviceUnlockRow method={deviceMethod} isActive={!usesPin} />}
        <ChoiceRow
          icon="timer-outline"
          title="Auto-lock"
          description="How soon Tramo locks after you leave it. Signing always asks you to unlock."
          options={AUTO_LOCK_OPTIONS}
          value={autoLockSeconds}
          onChange={(seconds) => useSettingsStore.setState({ autoLockSeconds: seconds })}
        />
        <OtherPhonesRow />
      </RowGroup>
    </>
  );
}
