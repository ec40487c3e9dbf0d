import { getSubjectId, getSubjectName, PLATFORM_NAMES, PLATFORMS, type SubjectRule } from '@tramo/domain';
import { type ReactNode, useState } from 'react';
import { useOutletContext } from 'react-router';
import { Button, Checkbox, Row, SearchField, Switch, Table, Text } from '../../components/ui/index.ts';
import { searchCountries } from '../../countries.ts';
import { formatCount } from '../../format.ts';
import { useUserCountsQuery } from './queries.ts';
import { type RuleDraft, setMembership } from './rule-draft.ts';
import { RuleRow } from './rule-row.tsx';
import styles from './rule-table.module.css';

function SwitchRows({ columns }: { columns: SubjectRule[] }): ReactNode {
  return (
    <tbody>
      <RuleRow
        label="Enabled"
        caption="Global switch"
        control={Switch}
        columns={columns}
        isChecked={(rule) => rule.enabled}
        setChecked={(_rule, enabled) => ({ enabled })}
      />
      {PLATFORMS.map((platform) => (
        <RuleRow
          key={platform}
          label={PLATFORM_NAMES[platform]}
          control={Switch}
          columns={columns}
          isChecked={(rule) => rule.enabledPlatforms.includes(platform)}
          setChecked={(rule, isChecked) => ({
            enabledPlatforms: setMembership(rule.enabledPlatforms, [platform], isChecked),
          })}
        />
      ))}
    </tbody>
  );
}

interface CountriesRowProps {
  label: string;
  caption?: string;
  codes: string[];
  columns: SubjectRule[];
}

function CountriesRow({ codes, ...props }: CountriesRowProps): ReactNode {
  return (
    <RuleRow
      {...props}
      control={Checkbox}
      isChecked={(rule) => codes.every((code) => rule.enabledCountries.includes(code))}
      setChecked={(rule, isChecked) => ({
        enabledCountries: setMembership(rule.enabledCountries, codes, isChecked),
      })}
    />
  );
}

/** The global, platform and country switches of each asset or feature in `columns`. */
export function RuleTable({ label, columns }: { label: string; columns: SubjectRule[] }): ReactNode {
  const { changes } = useOutletContext<RuleDraft>();
  const userCounts = useUserCountsQuery().data ?? new Map<string, number>();
  const [search, setSearch] = useState('');
  const [showsAll, setShowsAll] = useState(() =>
    columns.every(({ rule }) => rule.enabledCountries.length === 0),
  );

  // Stored rules count too, so that a row stays listed when its last box is cleared.
  const rules = [...columns.map((column) => column.rule), ...changes.map((change) => change.expectedRule)];
  const codesInUse = new Set([...userCounts.keys(), ...rules.flatMap((rule) => rule.enabledCountries)]);
  const countries = searchCountries(search).filter(
    ({ code }) => showsAll || search.trim() || codesInUse.has(code),
  );

  return (
    <>
      <Row gap="small" canWrap>
        <SearchField
          label="Search countries"
          placeholder="Find or add a country"
          value={search}
          onChange={(event) => setSearch(event.target.value)}
        />
        <Button variant="plain" size="compact" onClick={() => setShowsAll(!showsAll)}>
          {showsAll ? 'Show countries in use' : 'Show all countries'}
        </Button>
      </Row>
      <Table label={label} className={styles.rules}>
        <thead>
          <tr>
            <th scope="col">Where it is offered</th>
            {columns.map(({ subject }) => (
              <th key={getSubjectId(subject)} scope="col">
                {getSubjectName(subject)}
              </th>
            ))}
          </tr>
        </thead>
        <SwitchRows columns={columns} />
        {countries.length > 1 && (
          <tbody className={styles.bulkRow}>
            <CountriesRow
              label="All listed countries"
              caption={String(countries.length)}
              codes={countries.map(({ code }) => code)}
              columns={columns}
            />
          </tbody>
        )}
        <tbody>
          {countries.map(({ code, name }) => {
            const userCount = userCounts.get(code);
            return (
              <CountriesRow
                key={code}
                label={name}
                caption={userCount ? formatCount(userCount, 'user') : undefined}
                codes={[code]}
                columns={columns}
              />
            );
          })}
          {countries.length === 0 && (
            <tr>
              <td colSpan={columns.length + 1}>
                <Text variant="secondary">No country matches.</Text>
              </td>
            </tr>
          )}
        </tbody>
      </Table>
    </>
  );
}
