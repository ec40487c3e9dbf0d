import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { getAgreementRoute } from '../../../src/agreements/routes';
import { AgreementDetail } from '../../../src/components/agreements/agreement-detail';
import { AgreementFallback, isRefusal } from '../../../src/components/agreements/agreement-fallback';
import { useInvitationQuery } from '../../../src/hooks/use-agreement-queries';
import { useSession } from '../../../src/hooks/use-session';

export default function InvitationScreen(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  const query = useInvitationQuery(code);
  const { isSignedIn } = useSession();
  const { data: agreement, error } = query;
  if (!agreement || !isSignedIn || isRefusal(error)) return <AgreementFallback query={query} />;
  if (agreement.viewerRole) return <Redirect href={getAgreementRoute(agreement.id)} />;
  return <AgreementDetail agreement={agreement} updatedAt={query.dataUpdatedAt} onRefresh={query.refetch} />;
}
