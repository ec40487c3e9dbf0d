import { Logger } from '@nestjs/common';
import { type DeploymentSettings, isAgreedDeployment } from './deployment-check.ts';
import type { EscrowEvent } from './escrow-events.ts';
import type { AcceptedAgreement } from './find-agreements.ts';
import { toMilestoneChange } from './milestone-changes.ts';
import type { AgreementUpdate } from './sync-agreement.ts';
import { type DetailsByOuterHash, getInnerHash } from './transaction-details.ts';

const logger = new Logger('Indexer');

/** Returns null unless the agreement was funded before, or one of `events` verifies its deployment. */
export function buildAgreementUpdate(
  agreement: AcceptedAgreement,
  events: EscrowEvent[],
  details: DetailsByOuterHash,
  settings: DeploymentSettings,
): AgreementUpdate | null {
  const ownEvents = events.filter(({ contractId }) => contractId === agreement.contractId);
  const funding =
    agreement.status === 'Accepted' ? findVerifiedFunding(agreement, ownEvents, details, settings) : null;
  if (!agreement.fundedAt && !funding) return null;

  const eventChanges = ownEvents
    .filter((event) => event.name !== 'funded')
    .map((event) => toMilestoneChange(event, getInnerHash(details, event.outerHash), agreement.clientPubKey));
  return { agreement, funding, eventChanges };
}

function findVerifiedFunding(
  agreement: AcceptedAgreement,
  events: EscrowEvent[],
  details: DetailsByOuterHash,
  settings: DeploymentSettings,
): AgreementUpdate['funding'] {
  const event = events.find(({ name }) => name === 'funded');
  if (!event) return null;
  const deployment = details.get(event.outerHash);
  if (deployment && isAgreedDeployment(deployment.transaction, agreement, settings)) {
    return { at: event.at, txHash: deployment.hash };
  }
  logger.warn(`Transaction ${event.outerHash} is not the agreed deployment of agreement ${agreement.id}`);
  return null;
}
