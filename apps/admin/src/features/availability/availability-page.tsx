import { applyRuleChanges, type AvailabilityRules } from '@tramo/domain';
import { type ReactNode, useState } from 'react';
import { Outlet } from 'react-router';
import { QueryContent } from '../../components/query-content.tsx';
import { Button, Page, Row, Stack, Tabs, Text } from '../../components/ui/index.ts';
import { UnsavedChangesGuard } from '../../components/unsaved-changes-guard.tsx';
import { formatCount } from '../../format.ts';
import styles from './availability-page.module.css';
import { useAvailabilityQuery } from './queries.ts';
import { ReviewChangesDialog } from './review-changes-dialog.tsx';
import { listDraftChanges, type RuleDraft, type RuleEdit } from './rule-draft.ts';

const TABS = [
  { path: 'assets', label: 'Assets' },
  { path: 'features', label: 'Features' },
  { path: 'partners', label: 'Partners' },
  { path: 'preview', label: 'Preview' },
];

function RuleEditor({ storedRules }: { storedRules: AvailabilityRules }): ReactNode {
  const [edits, setEdits] = useState<RuleEdit[]>([]);
  const [isReviewing, setIsReviewing] = useState(false);
  const changes = listDraftChanges(storedRules, edits);
  const draft: RuleDraft = {
    rules: applyRuleChanges(storedRules, changes),
    changes,
    addEdit: (edit) => setEdits([...edits, edit]),
  };

  // The bar precedes the tables in the DOM, so that the keyboard reaches it without passing every checkbox.
  return (
    <Stack className={styles.editor}>
      {changes.length > 0 && (
        <Row as="section" aria-label="Unsaved changes" gap="small" canWrap className={styles.saveBar}>
          <Text role="status" variant="rowTitle">
            {formatCount(changes.length, 'rule')} changed
          </Text>
          <Row gap="small">
            <Button variant="secondary" size="compact" onClick={() => setEdits([])}>
              Discard
            </Button>
            <Button size="compact" onClick={() => setIsReviewing(true)}>
              Review changes
            </Button>
          </Row>
        </Row>
      )}
      {changes.length > 0 && <UnsavedChangesGuard allowedPathPrefix="/availability" />}
      {isReviewing && (
        <ReviewChangesDialog
          changes={changes}
          onSaved={() => setEdits([])}
          onClose={() => setIsReviewing(false)}
        />
      )}
      <Outlet context={draft} />
    </Stack>
  );
}

export function AvailabilityPage(): ReactNode {
  const query = useAvailabilityQuery();
  return (
    <Page
      title="Availability"
      description="Rules limit new activity only. They never affect a funded agreement or trap a balance."
    >
      <Tabs label="Availability" tabs={TABS} />
      <QueryContent query={query} contentName="the rules" skeletonHeights={[140, 420]}>
        {(config) => <RuleEditor storedRules={config} />}
      </QueryContent>
    </Page>
  );
}
