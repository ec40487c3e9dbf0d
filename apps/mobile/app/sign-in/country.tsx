import type { ReactNode } from 'react';

import { CountryList } from '../../src/components/settings/country-list';
import { goBack, Screen } from '../../src/components/ui';
import { useSignInStore } from '../../src/stores/sign-in-store';

function selectCountry(country: string): void {
  useSignInStore.setState({ country });
  goBack();
}

export default function SignInCountryScreen(): ReactNode {
  const { country } = useSignInStore();
  return (
    <Screen title="Where do you live?" isScrollable={false}>
      <CountryList selectedCode={country} onSelect={selectCountry} />
    </Screen>
  );
}
