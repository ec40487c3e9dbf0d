import { type KeyboardEvent, type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { Chip, ChipGroup, SearchField } from '../../components/ui/index.ts';
import { searchCountries, SORTED_COUNTRIES } from '../../countries.ts';
import { setMembership } from '../availability/rule-draft.ts';
import type { PartnerForm } from './partner-form.ts';
import { useAudience } from './use-audience.ts';

const MAX_SUGGESTION_COUNT = 6;

export function CountriesField({
  form,
  storedCodes,
}: {
  form: PartnerForm;
  storedCodes: string[];
}): ReactNode {
  const {
    field: { ref, value: selectedCodes, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'countries' });
  const [search, setSearch] = useState('');
  // A cleared country keeps its chip, so that the focus stays and the change can be reverted.
  const [listedCodes, setListedCodes] = useState(storedCodes);
  const suggestions = search.trim() ? searchCountries(search).slice(0, MAX_SUGGESTION_COUNT) : [];
  const countries = SORTED_COUNTRIES.filter(
    (country) => listedCodes.includes(country.code) || suggestions.includes(country),
  );
  const audience = useAudience(setMembership(storedCodes, selectedCodes, true));

  function setSelected(code: string, isSelected: boolean): void {
    setListedCodes(setMembership(listedCodes, [code], true));
    onChange(setMembership(selectedCodes, [code], isSelected));
  }

  /** Enter adds the first suggestion, where it would otherwise submit the form. */
  function handleSearchKey(event: KeyboardEvent): void {
    if (event.key !== 'Enter') return;
    event.preventDefault();
    if (suggestions[0]) setSelected(suggestions[0].code, true);
    setSearch('');
  }

  return (
    <ChipGroup
      label="Countries"
      hint={`Saving affects ${audience} and no agreement.`}
      error={fieldState.error?.message}
    >
      <SearchField
        ref={ref}
        label="Add a country"
        placeholder="Add a country"
        value={search}
        onKeyDown={handleSearchKey}
        onChange={(event) => setSearch(event.target.value)}
      />
      {countries.map(({ code, name }) => (
        <Chip
          key={code}
          type="checkbox"
          label={name}
          checked={selectedCodes.includes(code)}
          onChange={(event) => setSelected(code, event.target.checked)}
        />
      ))}
    </ChipGroup>
  );
}
