import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { ConnectionBanner } from '../../../src/components/connection/connection-banner';
import { CountryChangeSheet } from '../../../src/components/settings/country-change-sheet';
import { CountryList } from '../../../src/components/settings/country-list';
import { goBack, Screen, SkeletonRows } from '../../../src/components/ui';
import { useAvailability } from '../../../src/hooks/use-availability';

export default function CountryScreen(): ReactNode {
  const currentCountry = useAvailability().data?.market.country;
  const [change, setChange] = useState({ country: '', isOpen: false });

  function selectCountry(country: string): void {
    Keyboard.dismiss();
    if (country === currentCountry) goBack();
    else setChange({ country, isOpen: true });
  }

  return (
    <Screen title="Your country" isScrollable={false}>
      <ConnectionBanner offlineMessage="Connect to the internet to change this." />
      {currentCountry ? (
        <CountryList selectedCode={currentCountry} onSelect={selectCountry} />
      ) : (
        <SkeletonRows />
      )}
      <CountryChangeSheet {...change} onClose={() => setChange({ ...change, isOpen: false })} />
    </Screen>
  );
}
