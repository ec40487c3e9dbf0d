import { type ApiAdmin, readBody } from '@tramo/dev-stack';
import type { AvailabilitySubject } from '@tramo/domain';
import type { AuditPage, AvailabilityConfig, AvailabilityRule, RuleChange } from '@tramo/domain/schemas';

export function buildChange(
  subject: AvailabilitySubject,
  enabledCountries: string[],
  overrides: Partial<AvailabilityRule> = {},
): RuleChange {
  return {
    subject,
    rule: { enabled: true, enabledCountries, enabledPlatforms: ['ios', 'android'], ...overrides },
  };
}

export function saveRules(admin: ApiAdmin, ...changes: RuleChange[]) {
  return readBody(admin.http.patch('/admin/rules', { changes }));
}

export function readConfig(admin: ApiAdmin) {
  return readBody(admin.http.get<AvailabilityConfig>('/availability'));
}

export async function listAuditEntries(admin: ApiAdmin, search = '') {
  return (await readBody(admin.http.get<AuditPage>('/admin/audit', { params: { search } }))).items;
}
