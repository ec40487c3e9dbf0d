import { PARTNER_FEATURES } from '@tramo/domain';
import type { AgreementOverview } from '@tramo/domain/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { listOfferedHoldings, type WalletData } from '../../utils/holdings';
import { AwaitingAgreementCard } from '../agreements/awaiting-agreement-card';
import { ActivationNotice } from '../assets/activation-notice';
import { MoveOutSection } from '../availability/move-out-section';
import { NothingOffered } from '../availability/nothing-offered';
import { OfferedFeatureRow } from '../availability/offered-feature-row';
import { RowGroup, SectionLabel } from '../ui';
import { AssetList } from './asset-list';
import { BalanceSummary } from './balance-summary';
import { HomeActions } from './home-actions';

interface HomeContentProps {
  wallet: WalletData;
  /** Undefined while it loads and while signed out. */
  overview: AgreementOverview | undefined;
}

function AwaitingSection({ overview }: Pick<HomeContentProps, 'overview'>): ReactNode {
  if (!overview?.awaiting.length) return null;
  const { awaiting, awaitingCount } = overview;
  return (
    <>
      <SectionLabel>
        Awaiting you{awaitingCount > awaiting.length && ` · ${awaiting.length} of ${awaitingCount}`}
      </SectionLabel>
      {awaiting.map((agreement) => (
        <AwaitingAgreementCard key={agreement.id} agreement={agreement} />
      ))}
    </>
  );
}

function PartnerSection({ availability }: Pick<WalletData, 'availability'>): ReactNode {
  const features = PARTNER_FEATURES.filter((feature) => availability.isOffered({ feature }));
  if (features.length === 0) return null;
  return (
    <>
      <SectionLabel>From partners</SectionLabel>
      <RowGroup>
        {features.map((feature) => (
          <OfferedFeatureRow key={feature} feature={feature} availability={availability} />
        ))}
      </RowGroup>
    </>
  );
}

export function HomeContent({ wallet, overview }: HomeContentProps): ReactNode {
  const { account, availability } = wallet;
  if (availability.offeredAssets.length === 0) {
    return (
      <>
        <NothingOffered country={availability.market.country} />
        <AwaitingSection overview={overview} />
        <MoveOutSection wallet={wallet} />
      </>
    );
  }
  return (
    <>
      <BalanceSummary holdings={listOfferedHoldings(wallet)} heldAmounts={overview?.heldAmounts ?? []} />
      <HomeActions availability={availability} />
      <ActivationNotice
        account={account}
        depositAction={{ label: 'Show my address', onPress: () => router.navigate('/receive') }}
      />
      <AwaitingSection overview={overview} />
      <AssetList wallet={wallet} />
      <PartnerSection availability={availability} />
    </>
  );
}
