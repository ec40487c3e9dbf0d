import { type Platform, PLATFORM_NAMES, PLATFORMS } from '@tramo/domain';
import { type ReactNode, useState } from 'react';
import { useOutletContext } from 'react-router';
import { Card, Chip, ChipGroup, Notice, SelectField, Stack, Text } from '../../components/ui/index.ts';
import { SORTED_COUNTRIES } from '../../countries.ts';
import { MarketPreview } from './market-preview.tsx';
import styles from './preview.module.css';
import { useUserCountsQuery } from './queries.ts';
import type { RuleDraft } from './rule-draft.ts';

function findLargestCountry(userCounts: Map<string, number> | undefined): string | undefined {
  return [...(userCounts ?? [])].sort(([, left], [, right]) => right - left)[0]?.[0];
}

export function PreviewTab(): ReactNode {
  const { rules, changes } = useOutletContext<RuleDraft>();
  const userCounts = useUserCountsQuery().data;
  const [selectedCountry, setSelectedCountry] = useState<string>();
  const [selectedPlatform, setSelectedPlatform] = useState<Platform>('ios');
  const market = {
    country: selectedCountry ?? findLargestCountry(userCounts) ?? 'US',
    platform: selectedPlatform,
  };

  return (
    <div className={styles.layout}>
      <Stack>
        <Card gap="small">
          <Text as="h2" variant="cardTitle">
            See what a user is offered
          </Text>
          <SelectField
            label="Country"
            value={market.country}
            onChange={(event) => setSelectedCountry(event.target.value)}
          >
            {SORTED_COUNTRIES.map(({ code, name }) => (
              <option key={code} value={code}>
                {name}
              </option>
            ))}
          </SelectField>
          <ChipGroup label="Platform">
            {PLATFORMS.map((platform) => (
              <Chip
                key={platform}
                type="radio"
                name="platform"
                label={PLATFORM_NAMES[platform]}
                checked={platform === market.platform}
                onChange={() => setSelectedPlatform(platform)}
              />
            ))}
          </ChipGroup>
        </Card>
        {changes.length > 0 && (
          <Notice tone="warning" title="Includes your unsaved changes">
            Users see them once you save.
          </Notice>
        )}
      </Stack>
      <MarketPreview rules={rules} market={market} />
    </div>
  );
}
