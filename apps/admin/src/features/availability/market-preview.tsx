import {
  type AvailabilityRules,
  type AvailabilitySubject,
  checkAvailability,
  describeUnavailableReason,
  getAssetCode,
  getCountryName,
  getSubjectId,
  getSubjectName,
  isPartnerFeature,
  listOfferedAssetIds,
  listPartners,
  listSubjectRules,
  type Market,
  PLATFORM_NAMES,
} from '@tramo/domain';
import type { ReactNode } from 'react';
import { SubjectAvatar } from '../../components/subject-avatar.tsx';
import { Card, Grid, ListRow, Stack, Text } from '../../components/ui/index.ts';
import styles from './preview.module.css';

interface MarketPreviewProps {
  rules: AvailabilityRules;
  market: Market;
}

function describeSubject(
  subject: AvailabilitySubject,
  { rules, market }: MarketPreviewProps,
): string | undefined {
  const availability = checkAvailability(rules, subject, market);
  if (!availability.isOffered) return describeUnavailableReason(availability.reason, market);
  if ('assetId' in subject) return rules.assets.find((asset) => asset.id === subject.assetId)?.name;
  if (!isPartnerFeature(subject.feature))
    return listOfferedAssetIds(rules, market).map(getAssetCode).join(', ');
  return listPartners(rules, subject.feature, market)
    .map((partner) => (partner.hasLiquidity ? partner.name : `${partner.name} (no funds now)`))
    .join(', ');
}

function SubjectList({ isOffered, ...preview }: MarketPreviewProps & { isOffered: boolean }): ReactNode {
  const { rules, market } = preview;
  const title = isOffered ? 'Offered' : 'Not offered';
  const subjects = listSubjectRules(rules)
    .map(({ subject }) => subject)
    .filter((subject) => checkAvailability(rules, subject, market).isOffered === isOffered);

  return (
    <Card as="section" aria-label={title}>
      <Stack gap="none">
        <Text as="h3" variant="cardTitle">
          {title}
        </Text>
        <Text variant="caption">
          {getCountryName(market.country)} · {PLATFORM_NAMES[market.platform]}
        </Text>
      </Stack>
      {subjects.length === 0 ? (
        <Text variant="secondary">
          {isOffered
            ? 'Nothing. Users can still receive, and move out what they hold.'
            : 'Nothing is hidden.'}
        </Text>
      ) : (
        <Stack as="ul">
          {subjects.map((subject) => (
            <ListRow
              key={getSubjectId(subject)}
              leading={<SubjectAvatar subject={subject} tone={isOffered ? 'accent' : 'neutral'} />}
              title={getSubjectName(subject)}
              caption={describeSubject(subject, preview)}
            />
          ))}
        </Stack>
      )}
    </Card>
  );
}

/** Evaluates `rules` with the same function as the app and the server. */
export function MarketPreview(props: MarketPreviewProps): ReactNode {
  return (
    <Grid className={styles.lists}>
      <SubjectList {...props} isOffered />
      <SubjectList {...props} isOffered={false} />
    </Grid>
  );
}
