import { getCountryName } from '@tramo/domain';
import type { ReactNode } from 'react';

import { useAvailability } from '../../hooks/use-availability';
import { useProfileMutation } from '../../hooks/use-profile';
import { getErrorMessage } from '../../services/api/api-error';
import { listCountryChanges } from '../../utils/country-changes';
import { ConfirmSheet, goBack, ListRow, RowGroup } from '../ui';

interface CountryChangeSheetProps {
  country: string;
  isOpen: boolean;
  onClose(): void;
}

export function CountryChangeSheet({ country, isOpen, onClose }: CountryChangeSheetProps): ReactNode {
  const availability = useAvailability().data;
  const { mutate, isPending, error } = useProfileMutation();
  if (!availability) return null;
  const { added, removed } = listCountryChanges(availability.config, availability.market, country);

  function closeScreen(): void {
    onClose();
    goBack();
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={`Change to ${getCountryName(country)}?`}
      message="Funded agreements carry on as they are, and you can always move out a balance you hold."
      confirmLabel="Change country"
      onConfirm={() => mutate({ country }, { onSuccess: closeScreen })}
      isLoading={isPending}
      error={error && getErrorMessage(error)}
    >
      <RowGroup>
        {removed.length > 0 && (
          <ListRow icon="remove" tone="warning" title="No longer offered" subtitle={removed.join(', ')} />
        )}
        {added.length > 0 && (
          <ListRow icon="add" tone="success" title="Newly offered" subtitle={added.join(', ')} />
        )}
        {added.length + removed.length === 0 && (
          <ListRow
            icon="checkmark"
            title="Nothing else changes"
            subtitle="The same assets and features are offered."
          />
        )}
      </RowGroup>
    </ConfirmSheet>
  );
}
