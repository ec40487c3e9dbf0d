import { useMutation } from '@tanstack/react-query';
import { getSubjectId, getSubjectName, PLATFORM_NAMES, type Platform } from '@tramo/domain';
import type { RuleImpact } from '@tramo/domain/schemas';
import type { ReactNode } from 'react';
import { IoCheckmarkCircle, IoPeopleOutline } from 'react-icons/io5';
import { api } from '../../api/client.ts';
import { ErrorNotice } from '../../components/error-notice.tsx';
import { QueryContent } from '../../components/query-content.tsx';
import { SubjectAvatar } from '../../components/subject-avatar.tsx';
import { Button, Dialog, DialogActions, ListRow, Notice, Stack, Text } from '../../components/ui/index.ts';
import { formatCount, formatCountries } from '../../format.ts';
import { useRuleImpactQuery } from './queries.ts';
import { type DraftChange, setMembership } from './rule-draft.ts';

/** Enabling an asset waits for its setup transactions. */
const SAVE_TIMEOUT_MS = 90_000;

function describeListChange<Item>(
  oldItems: Item[],
  newItems: Item[],
  formatItems: (items: Item[]) => string,
): string[] {
  const added = setMembership(newItems, oldItems, false);
  const removed = setMembership(oldItems, newItems, false);
  return [
    ...(added.length > 0 ? [`Adds ${formatItems(added)}`] : []),
    ...(removed.length > 0 ? [`Removes ${formatItems(removed)}`] : []),
  ];
}

function formatPlatforms(platforms: Platform[]): string {
  return platforms.map((platform) => PLATFORM_NAMES[platform]).join(' and ');
}

function describeChange({ rule, expectedRule }: DraftChange): string {
  return [
    ...(rule.enabled === expectedRule.enabled ? [] : [rule.enabled ? 'Turned on' : 'Turned off everywhere']),
    ...describeListChange(expectedRule.enabledPlatforms, rule.enabledPlatforms, formatPlatforms),
    ...describeListChange(expectedRule.enabledCountries, rule.enabledCountries, formatCountries),
  ].join(' · ');
}

function ImpactNotice({ impact }: { impact: RuleImpact }): ReactNode {
  const { losingUserCount, gainingUserCount, blockedAgreementCount } = impact;
  return (
    <Notice
      role="status"
      tone={losingUserCount > 0 ? 'warning' : 'accent'}
      icon={IoPeopleOutline}
      title="Who this affects"
    >
      <ul>
        <li>{formatCount(losingUserCount, 'user')} will lose an asset or a feature.</li>
        <li>{formatCount(gainingUserCount, 'user')} will gain one.</li>
        <li>{formatCount(blockedAgreementCount, 'unfunded agreement')} can no longer be funded.</li>
      </ul>
    </Notice>
  );
}

interface ReviewChangesDialogProps {
  changes: DraftChange[];
  onSaved: () => void;
  onClose: () => void;
}

export function ReviewChangesDialog({ changes, onSaved, onClose }: ReviewChangesDialogProps): ReactNode {
  const impactQuery = useRuleImpactQuery(changes);
  const save = useMutation({
    mutationFn: () => api.patch('/admin/rules', { changes }, { timeout: SAVE_TIMEOUT_MS }),
    onSuccess: onSaved,
  });
  const enablesAsset = changes.some(
    ({ subject, rule, expectedRule }) => 'assetId' in subject && rule.enabled && !expectedRule.enabled,
  );

  // After a save, the stored rules equal the draft.
  if (changes.length === 0) {
    return (
      <Dialog title="Changes saved" onClose={onClose}>
        <Notice role="status" tone="success" icon={IoCheckmarkCircle} title="The new rules apply now">
          The app shows them the next time it refreshes.
        </Notice>
        <Button autoFocus onClick={onClose}>
          Done
        </Button>
      </Dialog>
    );
  }

  return (
    <Dialog title="Review changes" onClose={onClose}>
      <Stack as="ul">
        {changes.map((change) => (
          <ListRow
            key={getSubjectId(change.subject)}
            leading={<SubjectAvatar subject={change.subject} />}
            title={getSubjectName(change.subject)}
            caption={describeChange(change)}
          />
        ))}
      </Stack>
      <QueryContent query={impactQuery} contentName="who this affects" skeletonHeights={[99]}>
        {(impact) => <ImpactNotice impact={impact} />}
      </QueryContent>
      <Text variant="caption">
        Funded agreements continue, and any balance can still be moved out.
        {enablesAsset &&
          ' Turning an asset on checks it on the network and sets up what is missing, which can take up to a minute.'}
      </Text>
      <ErrorNotice title="Not saved" error={save.error} />
      <DialogActions>
        <Button variant="secondary" onClick={onClose}>
          Back
        </Button>
        <Button disabled={!impactQuery.isSuccess} isLoading={save.isPending} onClick={() => save.mutate()}>
          Save changes
        </Button>
      </DialogActions>
    </Dialog>
  );
}
