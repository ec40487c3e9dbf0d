import type { ReactNode } from 'react';

import { WalletDataBoundary } from '../../src/components/assets/wallet-data-boundary';
import { ScanScreen } from '../../src/components/scan/scan-screen';

export default function ScanRoute(): ReactNode {
  return <WalletDataBoundary>{(wallet) => <ScanScreen wallet={wallet} />}</WalletDataBoundary>;
}
