import {
  areRulesEqual,
  type AvailabilityRules,
  getSubjectId,
  listSubjectRules,
  normalizeRule,
} from '@tramo/domain';
import type { AvailabilityRule, RuleChange } from '@tramo/domain/schemas';

export interface RuleEdit {
  subjectId: string;
  update: (rule: AvailabilityRule) => Partial<AvailabilityRule>;
}

export type DraftChange = Required<RuleChange>;

/** What the availability page passes to its tabs. */
export interface RuleDraft {
  /** The stored rules with `changes` applied. */
  rules: AvailabilityRules;
  changes: DraftChange[];
  addEdit: (edit: RuleEdit) => void;
}

export function setMembership<Item>(list: Item[], items: Item[], isMember: boolean): Item[] {
  const otherItems = list.filter((item) => !items.includes(item));
  return isMember ? [...otherItems, ...items] : otherItems;
}

/** Replays `edits` on the stored rules, so that a draft keeps what another administrator saves meanwhile. */
export function listDraftChanges(storedRules: AvailabilityRules, edits: RuleEdit[]): DraftChange[] {
  return listSubjectRules(storedRules).flatMap(({ subject, rule: expectedRule }) => {
    const rule = edits
      .filter(({ subjectId }) => subjectId === getSubjectId(subject))
      .reduce((editedRule, { update }) => ({ ...editedRule, ...update(editedRule) }), expectedRule);
    return areRulesEqual(rule, expectedRule) ? [] : [{ subject, rule: normalizeRule(rule), expectedRule }];
  });
}
