import type { ReactNode } from 'react';

import { ConnectionBanner } from '../../../src/components/connection/connection-banner';
import { ListRow, Notice, RowGroup, Screen, SkeletonRows } from '../../../src/components/ui';
import { useAvailability } from '../../../src/hooks/use-availability';
import { useProfileMutation, useProfileQuery } from '../../../src/hooks/use-profile';
import { getErrorMessage } from '../../../src/services/api/api-error';
import { capitalizeText } from '../../../src/utils/text';

// Hermes has no Intl.DisplayNames, so the name is cut from a formatted amount such as "2.00 euros".
function getCurrencyName(currency: string): string {
  const amount = new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay: 'name' }).format(
    2,
  );
  return capitalizeText(amount.replace(/^[\d.\s]+/, ''));
}

export default function CurrencyScreen(): ReactNode {
  const savedCurrency = useProfileQuery().data?.fiatCurrency;
  const ratedCurrencies = useAvailability().data?.config.rates.map((rate) => rate.currency);
  const update = useProfileMutation();
  const selectedCurrency = update.isPending ? update.variables.fiatCurrency : savedCurrency;

  return (
    <Screen title="Currency" subtitle="Used only for estimates. It doesn’t convert your money.">
      <ConnectionBanner offlineMessage="Connect to the internet to change this." />
      {update.error && (
        <Notice tone="danger" title="Not saved">
          {getErrorMessage(update.error)}
        </Notice>
      )}
      {savedCurrency && ratedCurrencies ? (
        <RowGroup>
          {[...new Set([savedCurrency, ...ratedCurrencies])].sort().map((currency) => (
            <ListRow
              key={currency}
              title={currency}
              subtitle={
                getCurrencyName(currency) +
                (ratedCurrencies.includes(currency) ? '' : ' · no estimate available')
              }
              isSelected={currency === selectedCurrency}
              onPress={() => update.mutate({ fiatCurrency: currency })}
            />
          ))}
        </RowGroup>
      ) : (
        <SkeletonRows />
      )}
    </Screen>
  );
}
