import type { ReactNode } from 'react';

import { ReceiveScreen } from '../../src/components/receive/receive-screen';
import { useWallet } from '../../src/hooks/use-wallet';
import { useWalletData } from '../../src/hooks/use-wallet-data';

export default function ReceiveRoute(): ReactNode {
  const { publicKey } = useWallet();
  const wallet = useWalletData().data;
  return <ReceiveScreen address={publicKey} wallet={wallet} />;
}
