import { shortenAddress } from '@tramo/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useProfileQuery } from '../../hooks/use-profile';
import { useSession } from '../../hooks/use-session';
import { useWallet } from '../../hooks/use-wallet';
import { CopyButton, ListRow, RowGroup } from '../ui';

export function ProfileCard(): ReactNode {
  const { publicKey } = useWallet();
  const { isSignedIn } = useSession();
  const profile = useProfileQuery().data;

  return (
    <RowGroup>
      <ListRow
        icon="person"
        tone="accent"
        title={profile?.displayName ?? 'Add your name'}
        subtitle={isSignedIn ? profile?.email : null}
        onPress={() => router.push('/settings/name')}
      />
      {!isSignedIn && (
        <ListRow
          icon="mail-outline"
          tone="warning"
          title="Sign in"
          subtitle="For agreements and notifications"
          onPress={() => router.push('/sign-in')}
        />
      )}
      <ListRow
        icon="wallet-outline"
        title="Wallet address"
        subtitle={shortenAddress(publicKey)}
        trailing={<CopyButton value={publicKey} label="Copy wallet address" />}
      />
    </RowGroup>
  );
}
