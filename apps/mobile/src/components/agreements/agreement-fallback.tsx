import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { RADII, SIZES, TYPOGRAPHY } from '../../constants/theme';
import { useSession } from '../../hooks/use-session';
import { ApiError } from '../../services/api/api-error';
import { ConnectionBanner } from '../connection/connection-banner';
import { QueryFallback } from '../connection/query-fallback';
import { SignInRequired } from '../sign-in/sign-in-required';
import { EmptyState, Screen, Skeleton, SkeletonRows } from '../ui';

const REFUSAL_STATUSES: (number | null)[] = [403, 404, 409, 410, 422];

/** True if the server denies the viewer this agreement, as opposed to failing to answer. */
export function isRefusal(error: Error | null): error is ApiError {
  return error instanceof ApiError && REFUSAL_STATUSES.includes(error.status);
}

const SKELETON = (
  <>
    <Skeleton width="70%" height={TYPOGRAPHY.title.lineHeight} />
    <Skeleton width="50%" />
    <Skeleton height={SIZES.textArea} radius={RADII.hero} />
    <SkeletonRows />
  </>
);

function FallbackContent({ query }: { query: UseQueryResult }): ReactNode {
  const { isSignedIn } = useSession();
  if (!isSignedIn) return <SignInRequired message="Sign in to see this agreement." />;
  if (isRefusal(query.error)) {
    return (
      <EmptyState
        icon="unlink-outline"
        title="This agreement can’t be opened"
        message={query.error.message}
        action={{ label: 'Enter a link or code', onPress: () => router.replace('/agreement/open') }}
      />
    );
  }
  return <QueryFallback query={query} skeleton={SKELETON} />;
}

/** The screen of an agreement that is loading, refused, unreachable or behind sign-in. */
export function AgreementFallback({ query }: { query: UseQueryResult }): ReactNode {
  return (
    <Screen>
      <ConnectionBanner updatedAt={0} />
      <FallbackContent query={query} />
    </Screen>
  );
}
