export const CALLERS = [
  'anonymous',
  'signedOut',
  'stranger',
  'client',
  'provider',
  'admin',
  'operator',
] as const;
/** `signedOut` has a wallet-only session for the client's key. */
export type CallerName = (typeof CALLERS)[number];

export type AccessLevel = 'public' | 'wallet' | 'user' | 'admin' | 'operator';

/** The status with which each level refuses a caller. A caller who is not listed reaches the handler. */
export const REFUSALS: Record<AccessLevel, Partial<Record<CallerName, number>>> = {
  public: {},
  wallet: { anonymous: 401, admin: 403, operator: 401 },
  user: { anonymous: 401, signedOut: 401, admin: 403, operator: 401 },
  admin: { anonymous: 401, signedOut: 403, stranger: 403, client: 403, provider: 403, operator: 401 },
  operator: { anonymous: 401, signedOut: 403, stranger: 403, client: 403, provider: 403, admin: 403 },
};

export type RouteRow = [
  route: string,
  level: AccessLevel,
  status: number,
  exceptions?: Partial<Record<CallerName, number>>,
];

/**
 * Every route, with the status that its handler gives for one disputed agreement. Routes that belong to
 * the parties get a valid body; the others get an empty one, so 422 shows that the caller was admitted.
 */
export const ROUTES: RouteRow[] = [
  ['GET /health', 'public', 200],
  ['GET /ready', 'public', 200],
  ['GET /availability', 'public', 200],
  ['GET /a/{shareCode}', 'public', 200],
  ['GET /.well-known/apple-app-site-association', 'public', 404],
  ['GET /.well-known/assetlinks.json', 'public', 404],
  ['POST /auth/request', 'public', 422],
  ['POST /auth/verify', 'public', 422],
  ['POST /auth/challenge', 'public', 422],
  ['POST /auth/wallet', 'public', 422],
  ['POST /admin/auth/request', 'public', 422],
  ['POST /admin/auth/verify', 'public', 422],

  ['POST /auth/sign-out', 'wallet', 200],
  ['DELETE /auth/session', 'wallet', 204],
  // The call by `signedOut` comes first and revokes the session of `client`.
  ['DELETE /auth/other-sessions', 'wallet', 204, { client: 401 }],
  ['GET /profile', 'wallet', 200],
  ['PATCH /profile', 'wallet', 200],
  ['GET /account', 'wallet', 200],
  ['GET /destinations/{address}', 'wallet', 200],
  ['GET /fee-quote', 'wallet', 422],
  ['POST /tx/prepare', 'wallet', 200, { signedOut: 401, stranger: 404, provider: 403 }],
  ['POST /tx/submit', 'wallet', 422],
  ['GET /tx/{fundingHash}', 'wallet', 200, { stranger: 404, provider: 404 }],
  ['GET /activity', 'wallet', 200],
  ['GET /activity/export', 'wallet', 200],
  ['GET /activity/{activityId}', 'wallet', 200, { stranger: 404, provider: 404 }],

  ['POST /agreements', 'user', 422],
  ['GET /agreements', 'user', 200],
  ['GET /agreements/overview', 'user', 200],
  ['GET /agreements/by-code/{shareCode}', 'user', 200, { stranger: 403 }],
  ['GET /agreements/{agreementId}', 'user', 200, { stranger: 404 }],
  ['POST /agreements/{agreementId}/accept', 'user', 200, { stranger: 409, client: 403 }],
  ['POST /agreements/{agreementId}/cancel', 'user', 409, { stranger: 404 }],
  ['POST /milestones/{pendingMilestoneId}/delivery', 'user', 200, { stranger: 404, client: 403 }],
  ['POST /milestones/{deliveredMilestoneId}/dispute', 'user', 200, { stranger: 404 }],
  ['POST /milestones/{disputedMilestoneId}/statements', 'user', 200, { stranger: 404 }],
  ['POST /milestones/{disputedMilestoneId}/evidence', 'user', 201, { stranger: 404 }],
  ['GET /evidence/{evidenceId}', 'user', 200, { stranger: 404 }],
  ['DELETE /evidence/{evidenceId}', 'user', 409, { stranger: 404 }],
  ['GET /notifications', 'user', 200],
  ['POST /notifications/read', 'user', 422],

  ['GET /admin/auth/session', 'admin', 200],
  ['DELETE /admin/auth/session', 'admin', 204],
  ['GET /admin/cases', 'admin', 200],
  ['GET /admin/cases/counts', 'admin', 200],
  ['GET /admin/cases/{disputedMilestoneId}', 'admin', 200],
  ['GET /admin/cases/{disputedMilestoneId}/integrity', 'admin', 200],
  ['POST /admin/cases/{disputedMilestoneId}/code', 'admin', 422],
  ['POST /admin/cases/{disputedMilestoneId}/decision', 'admin', 422],
  ['GET /admin/evidence/{evidenceId}', 'admin', 200],
  ['GET /admin/assets/status', 'admin', 200],
  ['POST /admin/assets', 'admin', 422],
  ['PATCH /admin/assets/{assetId}', 'admin', 422],
  ['DELETE /admin/assets/{assetId}', 'admin', 409],
  ['GET /admin/markets', 'admin', 200],
  ['POST /admin/rules/impact', 'admin', 422],
  ['PATCH /admin/rules', 'admin', 422],
  ['POST /admin/partners', 'admin', 422],
  ['PUT /admin/partners/{partnerId}', 'admin', 422],
  ['DELETE /admin/partners/{partnerId}', 'admin', 204],
  ['PUT /admin/rates', 'admin', 422],
  ['GET /admin/audit', 'admin', 200],
  ['GET /admin/operations', 'admin', 200],

  ['PUT /operator/rates', 'operator', 422],
  ['GET /metrics', 'operator', 200],
];
