import type { Agreement, Milestone } from '@tramo/domain/schemas';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { getAgreementRoute } from '../../agreements/routes';
import { AgreementLoader, type LoadedAgreement } from '../agreements/agreement-loader';

export interface MilestoneProps {
  agreement: Agreement;
  milestone: Milestone;
}

export type LoadedMilestone = LoadedAgreement & MilestoneProps;

/** Loads and polls the milestone in the route's `id` and `milestoneIndex` parameters. */
export function MilestoneLoader({
  children,
}: {
  children: (loaded: LoadedMilestone) => ReactNode;
}): ReactNode {
  const { milestoneIndex } = useLocalSearchParams<{ milestoneIndex: string }>();
  return (
    <AgreementLoader>
      {(loaded) => {
        const milestone = loaded.agreement.milestones[Number(milestoneIndex)];
        return milestone ? (
          children({ ...loaded, milestone })
        ) : (
          <Redirect href={getAgreementRoute(loaded.agreement.id)} />
        );
      }}
    </AgreementLoader>
  );
}
