import type { AgreementEvent, AgreementEventType } from '@tramo/domain/schemas';
import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';
import {
  IoAlert,
  IoCheckmark,
  IoCheckmarkDone,
  IoClose,
  IoCreateOutline,
  IoLockClosed,
  IoPeopleOutline,
  IoReturnDownBack,
} from 'react-icons/io5';
import { CopyButton } from '../../components/copy-button.tsx';
import { Avatar, Card, Text, type Tone } from '../../components/ui/index.ts';
import { formatDateTime, shortenHash } from '../../format.ts';
import styles from './timeline.module.css';

const EVENT_STYLES: Record<AgreementEventType, [label: string, tone: Tone, icon: IconType]> = {
  created: ['Agreement created', 'neutral', IoCreateOutline],
  accepted: ['Terms accepted', 'neutral', IoPeopleOutline],
  cancelled: ['Draft cancelled', 'neutral', IoClose],
  expired: ['Agreement expired', 'neutral', IoClose],
  funded: ['Funds locked', 'success', IoLockClosed],
  delivered: ['Delivery recorded', 'accent', IoCheckmark],
  disputed: ['Dispute opened', 'danger', IoAlert],
  approved: ['Approved and released', 'success', IoCheckmark],
  autoReleased: ['Released after the review period', 'success', IoCheckmark],
  resolvedRelease: ['Released by an administrator', 'success', IoCheckmark],
  resolvedRefund: ['Refunded by an administrator', 'accent', IoReturnDownBack],
  refunded: ['Refunded', 'accent', IoReturnDownBack],
  reclaimed: ['Reclaimed', 'accent', IoReturnDownBack],
  completed: ['Agreement completed', 'success', IoCheckmarkDone],
};

interface TimelineProps {
  events: AgreementEvent[];
  /** The case's milestone. Events of the others name theirs. */
  milestoneIndex: number;
}

export function Timeline({ events, milestoneIndex }: TimelineProps): ReactNode {
  return (
    <Card as="ul" aria-label="Timeline">
      {events.toReversed().map((event) => {
        const [label, tone, Icon] = EVENT_STYLES[event.type];
        return (
          <li key={event.id} className={styles.event}>
            <Avatar tone={tone}>
              <Icon />
            </Avatar>
            <div>
              <Text variant="rowTitle">
                {event.milestoneIndex !== null &&
                  event.milestoneIndex !== milestoneIndex &&
                  `Milestone ${event.milestoneIndex + 1}: `}
                {event.actorRole ? `${label} by the ${event.actorRole}` : label}
              </Text>
              <Text variant="caption">
                {formatDateTime(event.at)}
                {event.txHash && (
                  <>
                    {' '}
                    · <CopyButton value={event.txHash}>{shortenHash(event.txHash)}</CopyButton>
                  </>
                )}
              </Text>
            </div>
          </li>
        );
      })}
    </Card>
  );
}
