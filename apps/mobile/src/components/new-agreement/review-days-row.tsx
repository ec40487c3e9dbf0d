import { MAX_REVIEW_DAYS, MIN_REVIEW_DAYS } from '@tramo/domain';
import type { ReactNode } from 'react';
import { formatCount } from '../../utils/text';
import { IconButton, KeyValueRow, Text } from '../ui';

interface ReviewDaysRowProps {
  reviewDays: number;
  onChange: (reviewDays: number) => void;
}

export function ReviewDaysRow({ reviewDays, onChange }: ReviewDaysRowProps): ReactNode {
  return (
    <KeyValueRow
      label="Review period"
      trailing={
        <>
          <IconButton
            icon="remove"
            label="Shorter review period"
            isDisabled={reviewDays <= MIN_REVIEW_DAYS}
            onPress={() => onChange(reviewDays - 1)}
          />
          <IconButton
            icon="add"
            label="Longer review period"
            isDisabled={reviewDays >= MAX_REVIEW_DAYS}
            onPress={() => onChange(reviewDays + 1)}
          />
        </>
      }
    >
      <Text variant="cardTitle" aria-live="polite" isTabular>
        {formatCount(reviewDays, 'day')}
      </Text>
    </KeyValueRow>
  );
}
