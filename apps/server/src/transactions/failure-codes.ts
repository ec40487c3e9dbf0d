const NOTHING_MOVED = 'No money was sent.';

const FAILURE_MESSAGES = {
  expired: `The network didn’t confirm this in time. ${NOTHING_MOVED} You can try again.`,
  network_busy: `The network is busy and its fee went up. ${NOTHING_MOVED} Try again in a moment.`,
  stale_sequence: `Another transaction went through first. ${NOTHING_MOVED} Try again.`,
  bad_signature: `The network didn’t accept this wallet’s signature. ${NOTHING_MOVED} Check whether its signers were changed in another app.`,
  insufficient_balance: `Insufficient balance: it changed after you reviewed this. ${NOTHING_MOVED}`,
  fee_account_empty: `Tramo can’t cover the network’s cost right now. ${NOTHING_MOVED} Try again.`,
  recipient_inactive: `The recipient’s wallet is not active on the network. ${NOTHING_MOVED} It needs at least 1 XLM first.`,
  recipient_no_trustline: `The recipient hasn’t added this asset to their wallet. ${NOTHING_MOVED} Try again once they have.`,
  recipient_limit: `The recipient’s wallet can’t hold that much of this asset. ${NOTHING_MOVED}`,
  account_exists: `This wallet was activated in the meantime. ${NOTHING_MOVED} Try again.`,
  asset_frozen: `The asset’s issuer has frozen a balance that this needs. ${NOTHING_MOVED} Only the issuer can lift that.`,
  account_frozen: `The network has frozen an account that this needs. ${NOTHING_MOVED}`,
  state_changed: `The agreement changed in the meantime, so this is no longer possible. ${NOTHING_MOVED}`,
  contract_rejected: `The agreement or a balance changed just before this went through. ${NOTHING_MOVED} Check the agreement and try again.`,
  outcome_unknown: 'We couldn’t find out whether this went through. Check your balance before you try again.',
  unknown: `The network refused this transaction. ${NOTHING_MOVED} You can try again.`,
};

export type FailureCode = keyof typeof FAILURE_MESSAGES;

/** Returns the user-facing text: the cause, what happened to the money, and what to do next. */
export function getFailureMessage(code: FailureCode): string {
  return FAILURE_MESSAGES[code];
}
