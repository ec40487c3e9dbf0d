import { router, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { useCameraPermission } from '../../hooks/use-camera-permission';
import { getServices } from '../../services/registry';
import { useLockStore } from '../../stores/lock-store';
import type { WalletData } from '../../utils/holdings';
import { Button, EmptyState, goBack, Screen, Text } from '../ui';
import { Viewfinder } from './viewfinder';

/** Closes the scanner too, so that opening it again reads the changed permission. */
function openSystemSettings(): void {
  goBack();
  void getServices().openSystemSettings();
}

export function ScanScreen({ wallet }: { wallet: WalletData }): ReactNode {
  const permission = useCameraPermission();
  const isDenied = permission !== null && permission !== 'granted';
  // This screen stays mounted beneath another one and beneath the lock, where the camera must be off.
  const isFocused = useIsFocused();
  const isLocked = useLockStore((state) => state.isLocked);

  const footer = (
    <>
      <Button
        label="Type an address"
        variant={isDenied ? 'primary' : 'secondary'}
        onPress={() => router.dismissTo('/send')}
      />
      <Button
        label="Enter an agreement code"
        variant="link"
        onPress={() => router.replace('/agreement/open')}
      />
    </>
  );

  return (
    <Screen headerCenter="Scan a QR code" footer={footer}>
      {isDenied ? (
        <EmptyState
          icon="videocam-off-outline"
          title="Camera access is off"
          message="You can type or paste instead, or allow the camera in your phone’s settings."
          secondaryAction={{ label: 'Open settings', onPress: openSystemSettings }}
        />
      ) : (
        <>
          <Viewfinder wallet={wallet} isActive={permission === 'granted' && isFocused && !isLocked} />
          <Text variant="caption" color="secondary" align="center">
            An address, a payment request or an agreement
          </Text>
        </>
      )}
    </Screen>
  );
}
