import type { AgreementFilter } from '@tramo/domain/schemas';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { AgreementList } from '../../../src/components/agreements/agreement-list';
import { AgreementsUnavailable } from '../../../src/components/agreements/agreements-unavailable';
import { SignInRequired } from '../../../src/components/sign-in/sign-in-required';
import { FilterChips, IconButton, Screen } from '../../../src/components/ui';
import { useSession } from '../../../src/hooks/use-session';
import { useAgreementOverviewQuery } from '../../../src/hooks/use-agreement-queries';
import { useUnavailableReason } from '../../../src/hooks/use-unavailable-reason';

export default function AgreementsScreen(): ReactNode {
  const { isSignedIn } = useSession();
  const [filter, setFilter] = useState<AgreementFilter>('active');
  const awaitingCount = useAgreementOverviewQuery().data?.awaitingCount;
  const unavailableReason = useUnavailableReason([{ feature: 'agreements' }]);

  if (!isSignedIn) {
    return (
      <Screen isTab title="Agreements">
        <SignInRequired message="Sign in to see your agreements. Money that they hold stays where it is." />
      </Screen>
    );
  }

  const headerButtons = (
    <>
      <IconButton
        icon="link"
        label="Open a link or code"
        onPress={() => router.navigate('/agreement/open')}
      />
      <IconButton
        icon="add"
        variant="primary"
        label="New agreement"
        onPress={() => router.navigate('/agreement/new')}
      />
    </>
  );
  return (
    <Screen isTab isScrollable={false} title="Agreements" headerRight={headerButtons}>
      <FilterChips
        label="Filter agreements"
        value={filter}
        onChange={setFilter}
        options={[
          { value: 'active', label: 'Active' },
          { value: 'awaiting', label: awaitingCount ? `Awaiting me · ${awaitingCount}` : 'Awaiting me' },
          { value: 'closed', label: 'Closed' },
        ]}
      />
      <AgreementList
        key={filter}
        filter={filter}
        emptyState={
          filter === 'active' && unavailableReason ? (
            <AgreementsUnavailable reason={unavailableReason} />
          ) : null
        }
      />
    </Screen>
  );
}
