import type { ReactNode } from 'react';

import { WalletDataBoundary } from '../../src/components/assets/wallet-data-boundary';
import { AvailabilityScreen } from '../../src/components/availability/availability-screen';

export default function AvailabilityRoute(): ReactNode {
  return <WalletDataBoundary>{(wallet) => <AvailabilityScreen wallet={wallet} />}</WalletDataBoundary>;
}
