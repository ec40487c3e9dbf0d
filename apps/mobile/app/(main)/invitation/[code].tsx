import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { getAgreementRoute } from '../../../src/agreements/routes';
import { AgreementDetail } from '../../../src/components/agreements/agreement-detail';
import { AgreementFallback } from '../../../src/components/agreements/agreement-fallback';
import { useInvitationQuery } from '../../../src/hooks/use-agreement-queries';

export default function InvitationScreen(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  const query = useInvitationQuery(code);
  if (!query.isSuccess) return <AgreementFallback query={query} />;
  if (query.data.viewerRole) return <Redirect href={getAgreementRoute(query.data.id)} />;
  return <AgreementDetail agreement={query.data} updatedAt={query.dataUpdatedAt} onRefresh={query.refetch} />;
}
