import type { ReactNode } from 'react';
import { useAvailability } from '../../hooks/use-availability';
import { useSession } from '../../hooks/use-session';
import { useDraftForm, type DraftForm } from '../../hooks/use-draft-form';
import { useUnavailableReason } from '../../hooks/use-unavailable-reason';
import { getErrorMessage } from '../../services/api/api-error';
import { AgreementsUnavailable } from '../agreements/agreements-unavailable';
import { ConnectionBanner } from '../connection/connection-banner';
import { SignInRequired } from '../sign-in/sign-in-required';
import { ErrorState, Screen, SkeletonRows } from '../ui';

/** Renders a step of the New agreement form, if the user can create an agreement. */
export function DraftLoader({ children }: { children: (form: DraftForm) => ReactNode }): ReactNode {
  const { isSignedIn } = useSession();
  const { data: availability, error, refetch } = useAvailability();
  const unavailableReason = useUnavailableReason([{ feature: 'agreements' }]);
  const form = useDraftForm(availability);
  if (form && isSignedIn && !unavailableReason) return children(form);

  function renderFallback(): ReactNode {
    if (!isSignedIn) return <SignInRequired message="Sign in to create an agreement." />;
    if (unavailableReason) return <AgreementsUnavailable reason={unavailableReason} />;
    return error ? <ErrorState message={getErrorMessage(error)} onRetry={refetch} /> : <SkeletonRows />;
  }

  return (
    <Screen>
      <ConnectionBanner updatedAt={0} />
      {renderFallback()}
    </Screen>
  );
}
