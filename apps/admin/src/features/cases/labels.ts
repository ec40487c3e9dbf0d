import type { Role } from '@tramo/domain';
import type { Outcome } from '@tramo/domain/schemas';

export const ROLE_NAMES: Record<Role, string> = { client: 'Client', provider: 'Provider' };

export const RECIPIENT_ROLES: Record<Outcome, Role> = { Release: 'provider', Refund: 'client' };
