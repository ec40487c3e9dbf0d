import { type AvailabilitySubject, type Feature, getAssetCode } from '@tramo/domain';
import type { ReactNode } from 'react';
import {
  IoArrowUp,
  IoCashOutline,
  IoPaperPlaneOutline,
  IoShieldCheckmarkOutline,
  IoStorefrontOutline,
  IoTimerOutline,
} from 'react-icons/io5';
import { Avatar, type Tone } from './ui/index.ts';

const FEATURE_ICONS: Record<Feature, ReactNode> = {
  agreements: <IoShieldCheckmarkOutline />,
  autoRelease: <IoTimerOutline />,
  send: <IoArrowUp />,
  remittances: <IoPaperPlaneOutline />,
  cashWithdrawal: <IoCashOutline />,
  localServices: <IoStorefrontOutline />,
};

export function SubjectAvatar({
  subject,
  tone = 'accent',
}: {
  subject: AvailabilitySubject;
  tone?: Tone;
}): ReactNode {
  return (
    <Avatar tone={tone}>
      {'feature' in subject ? FEATURE_ICONS[subject.feature] : getAssetCode(subject.assetId).charAt(0)}
    </Avatar>
  );
}
