import { getAssetCode, shortenAddress } from '@tramo/domain';
import type { SendIntent } from '@tramo/domain/schemas';

import {
  getRequestAmount,
  getRequestAssetId,
  type FundRequest,
  type SettlementRequest,
  type SigningRequest,
} from '../../services/signing/signing-request';
import { isOutcomeUnknown, type Submission } from '../../stores/submission-store';
import type { Formatter } from '../../utils/formatter';
import { formatCount } from '../../utils/text';
import type { IconName } from '../ui';

export interface SigningText {
  icon: IconName;
  /** The heading of the review. */
  action: string;
  unlockReason: string;
  footnote: string;
  pendingTitle: string;
  successTitle: string;
  successMessage: string;
  failureTitle: string;
}

function describeSend({ destination, isMoveOut }: SendIntent, amount: string): SigningText {
  return {
    icon: 'arrow-up',
    action: isMoveOut ? 'Move out' : 'Send',
    unlockReason: `Send ${amount}`,
    footnote: 'Check the address. A payment is final.',
    pendingTitle: `Sending ${amount}`,
    successTitle: `${amount} sent`,
    successMessage: `It has arrived at ${shortenAddress(destination)}.`,
    failureTitle: 'Payment not sent',
  };
}

function describeFunding({ agreement }: FundRequest, amount: string): SigningText {
  return {
    icon: 'lock-closed',
    action: `Lock for “${agreement.title}”`,
    unlockReason: `Lock ${amount}`,
    footnote: 'Fees are not refunded. Protection does not guarantee delivery or cover every loss.',
    pendingTitle: `Locking ${amount}`,
    successTitle: `${amount} locked`,
    successMessage: 'Work can start once the agreement shows “Funds protected”.',
    failureTitle: 'Agreement not funded',
  };
}

function describeRelease({ type, milestone }: SettlementRequest, amount: string): SigningText {
  return {
    icon: 'lock-open',
    action: type === 'approve' ? 'Approve and release' : 'Release the payment',
    unlockReason: `Release ${amount}`,
    footnote: 'Paid from the protected funds. This is final.',
    pendingTitle: `Releasing ${amount}`,
    successTitle: `${amount} released`,
    successMessage: `“${milestone.title}” is paid in full.`,
    failureTitle: 'Payment not released',
  };
}

function describeRefund({ type }: SettlementRequest, amount: string): SigningText {
  const isReclaim = type === 'reclaim';
  return {
    icon: 'return-down-back',
    action: isReclaim ? 'Take back' : 'Refund to the client',
    unlockReason: `Refund ${amount}`,
    footnote: 'Paid from the protected funds. This is final.',
    pendingTitle: `Refunding ${amount}`,
    successTitle: `${amount} refunded`,
    successMessage: `The money is back in ${isReclaim ? 'your' : 'the client’s'} wallet.`,
    failureTitle: 'Refund not made',
  };
}

function describeDelivery(reviewDays: number): SigningText {
  const reviewPeriod = formatCount(reviewDays, 'day');
  return {
    icon: 'cube',
    action: 'Record delivery',
    unlockReason: 'Record your delivery',
    footnote: 'Your note and files can’t be changed after you sign.',
    pendingTitle: 'Recording your delivery',
    successTitle: 'Delivery recorded',
    successMessage: `The client has ${reviewPeriod} to review it.`,
    failureTitle: 'Delivery not recorded',
  };
}

const DISPUTE_TEXT: SigningText = {
  icon: 'flag',
  action: 'Open a dispute',
  unlockReason: 'Open the dispute',
  footnote: 'The money stays locked until an administrator decides or one of you concedes.',
  pendingTitle: 'Opening the dispute',
  successTitle: 'Dispute opened',
  successMessage: 'The money stays locked while an administrator reviews both sides.',
  failureTitle: 'Dispute not opened',
};

function describeAssetAddition(code: string): SigningText {
  return {
    icon: 'add',
    action: `Add ${code}`,
    unlockReason: `Add ${code}`,
    footnote: `Reserved XLM stays yours, but you can’t spend it while ${code} is in your wallet.`,
    pendingTitle: `Adding ${code}`,
    successTitle: `${code} added`,
    successMessage: `You can now receive ${code}.`,
    failureTitle: `${code} not added`,
  };
}

function describeActivation(code: string): SigningText {
  return {
    icon: 'flash',
    action: `Activate for ${code}`,
    unlockReason: 'Activate your wallet',
    footnote: 'Tramo covers the cost and gets no control over your wallet.',
    pendingTitle: 'Activating your wallet',
    successTitle: 'Ready to get paid',
    successMessage: `Your wallet can now receive ${code}.`,
    failureTitle: 'Activation didn’t finish',
  };
}

export function describeRequest(request: SigningRequest, format: Formatter): SigningText {
  const code = getAssetCode(getRequestAssetId(request));
  const amount = format.formatAmount(getRequestAmount(request), code);
  switch (request.type) {
    case 'send':
      return describeSend(request, amount);
    case 'addAsset':
      return describeAssetAddition(code);
    case 'activate':
      return describeActivation(code);
    case 'fund':
      return describeFunding(request, amount);
    case 'approve':
    case 'release':
      return describeRelease(request, amount);
    case 'refund':
    case 'reclaim':
      return describeRefund(request, amount);
    case 'recordDelivery':
      return describeDelivery(request.agreement.reviewDays);
    case 'openDispute':
      return DISPUTE_TEXT;
  }
}

export function getSubmissionTitle(submission: Submission, format: Formatter): string {
  if (isOutcomeUnknown(submission)) return 'We couldn’t confirm this';
  const { request, status } = submission;
  const text = describeRequest(request, format);
  if (status === 'confirmed') return text.successTitle;
  return status === 'failed' ? text.failureTitle : text.pendingTitle;
}
