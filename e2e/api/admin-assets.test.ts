import { Keypair } from '@stellar/stellar-sdk';
import {
  type ApiAdmin,
  createAcceptedAgreement,
  createDraftAgreement,
  createFundedAgreement,
  EURC,
  NETWORK_SETTINGS,
  readBody,
  SAMPLE_COUNTRIES,
  startTestStack,
  type TestStack,
  USDC,
} from '@tramo/dev-stack';
import { toStroops } from '@tramo/domain';
import { type AssetStatus, availabilityConfigSchema, type RuleChange } from '@tramo/domain/schemas';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { buildChange, listAuditEntries, readConfig, saveRules } from './support/rules.ts';

const AUTH_REQUIRED_FLAG = 1;

let stack: TestStack;
let admin: ApiAdmin;

beforeAll(async () => {
  stack = await startTestStack();
  admin = await stack.createAdmin();
});
afterAll(() => stack.stop());

function createIssuer() {
  const issuer = Keypair.random().publicKey();
  stack.network.fundAccount(issuer, toStroops('10'));
  return issuer;
}

function postAsset(id: string) {
  return admin.http.post('/admin/assets', { id, name: 'Peso Coin', sponsorshipMinimum: null });
}

async function addAsset() {
  const assetId = `MXNC:${createIssuer()}`;
  await readBody(postAsset(assetId));
  return assetId;
}

async function findAsset(assetId: string) {
  return (await readConfig(admin)).assets.find(({ id }) => id === assetId);
}

async function findStatus(assetId: string) {
  const statuses = await readBody(admin.http.get<AssetStatus[]>('/admin/assets/status'));
  return statuses.find((status) => status.assetId === assetId);
}

function patchRules(...changes: object[]) {
  return admin.http.patch('/admin/rules', { changes });
}

it('serves the configuration without a session, in the declared shape', async () => {
  const { data } = await stack.http.get('/availability');

  expect(availabilityConfigSchema.parse(data)).toEqual(data);
});

describe('adding an asset', () => {
  it('leaves it turned off and offered nowhere', async () => {
    expect(await findAsset(await addAsset())).toMatchObject({
      code: 'MXNC',
      enabled: false,
      enabledCountries: [],
    });
  });

  it.each([
    ['an issuer without an account', `ABC:${Keypair.random().publicKey()}`, 422, /no account/],
    ['an issuer with a wrong checksum', `ABC:G${'A'.repeat(55)}`, 422, /typing error/],
    ['an issued asset named XLM', USDC.replace('USDC', 'xlm'), 422, /XLM has no issuer/],
    ['a code of 13 characters', USDC.replace('USDC', 'A'.repeat(13)), 422, /CODE:ISSUER/],
    ['an asset that is already configured', USDC, 409, /already/],
  ])('refuses %s', async (_name, assetId, statusCode, message) => {
    expect((await postAsset(assetId)).data).toMatchObject({
      statusCode,
      message: expect.stringMatching(message),
    });
  });

  it('refuses an issuer that must authorize each holder', async () => {
    const issuer = createIssuer();
    stack.network.setAccountFlags(issuer, AUTH_REQUIRED_FLAG);

    expect((await postAsset(`ABC:${issuer}`)).data.message).toMatch(/must approve every holder/);
  });
});

describe('enabling an asset', () => {
  it('deploys its contract and adds the fee account’s trustline', async () => {
    const assetId = await addAsset();
    expect(await findStatus(assetId)).toMatchObject({ hasAssetContract: false, feeTrustline: 'missing' });

    await saveRules(admin, buildChange({ assetId }, ['CL']));

    expect(await findStatus(assetId)).toMatchObject({ hasAssetContract: true, feeTrustline: 'ready' });
  });

  it('sets up only what is missing', async () => {
    const assetId = await addAsset();
    stack.network.deployAssetContract(assetId);

    await saveRules(admin, buildChange({ assetId }, ['CL']));

    const [setup] = await listAuditEntries(admin, `asset.setupRequested ${assetId}`);
    expect(setup?.newValues).toEqual({ steps: ['addFeeTrustline'] });
  });

  it('keeps it off when a setup transaction fails', async () => {
    const assetId = await addAsset();
    stack.network.failNextTransaction();

    const response = await patchRules(buildChange({ assetId }, ['CL']));

    expect(response.data.code).toBe('asset_setup_failed');
    expect((await findAsset(assetId))?.enabled).toBe(false);
  });

  it('is refused while the issuer has frozen the fee account’s trustline', async () => {
    const assetId = await addAsset();
    stack.network.issueAsset(NETWORK_SETTINGS.feeAccount, assetId, 0n);
    stack.network.setAuthorized(NETWORK_SETTINGS.feeAccount, assetId, false);

    expect((await patchRules(buildChange({ assetId }, ['CL']))).data.message).toMatch(/frozen/);
  });
});

describe('editing an asset', () => {
  it('changes its name and sponsorship minimum', async () => {
    const assetId = await addAsset();

    await admin.http.patch(`/admin/assets/${assetId}`, {
      name: '  Digital  peso ',
      sponsorshipMinimum: '400.50',
    });

    expect(await findAsset(assetId)).toMatchObject({ name: 'Digital peso', sponsorshipMinimum: '400.5' });
  });

  it('removes one that was never enabled', async () => {
    const assetId = await addAsset();

    await admin.http.delete(`/admin/assets/${assetId}`);

    expect(await findAsset(assetId)).toBeUndefined();
  });

  it('refuses to remove one that was enabled once, since users may hold it', async () => {
    const assetId = await addAsset();
    await saveRules(admin, buildChange({ assetId }, ['CL']));
    await saveRules(admin, buildChange({ assetId }, [], { enabled: false }));

    expect((await admin.http.delete(`/admin/assets/${assetId}`)).data.code).toBe('asset_in_use');
  });
});

describe('saving rules', () => {
  const subject = { feature: 'localServices' } as const;

  async function readCountries() {
    return (await readConfig(admin)).features.find(({ feature }) => feature === subject.feature)
      ?.enabledCountries;
  }

  it('stores countries in upper case, sorted and once', async () => {
    await saveRules(admin, buildChange(subject, ['pe', ' CL ', 'PE']));

    expect(await readCountries()).toEqual(['CL', 'PE']);
  });

  it('audits the rule before and after', async () => {
    await saveRules(admin, buildChange(subject, ['UY']));

    await saveRules(admin, buildChange(subject, ['PY']));

    expect((await listAuditEntries(admin))[0]).toMatchObject({
      actor: admin.email,
      action: 'rule.updated',
      oldValues: { enabledCountries: ['UY'] },
      newValues: { enabledCountries: ['PY'] },
    });
  });

  it('accepts one of two concurrent changes to the same rule', async () => {
    const original = buildChange(subject, ['BO']);
    await saveRules(admin, original);

    const responses = await Promise.all(
      ['EC', 'PA'].map((country) =>
        patchRules({ ...buildChange(subject, [country]), expectedRule: original.rule }),
      ),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
  });

  it.each([
    ['an unknown country', buildChange({ feature: 'send' }, ['XX'])],
    ['an unknown feature', { ...buildChange(subject, []), subject: { feature: 'loans' } }],
    ['an asset that is not configured', buildChange({ assetId: USDC.replace('USDC', 'usdc') }, [])],
    ['a repeated subject', buildChange(subject, ['FR'])],
  ])('saves none of the changes beside %s', async (_name, invalidChange) => {
    const response = await patchRules(buildChange(subject, ['IS']), invalidChange);

    expect(response.status).toBe(422);
    expect(await readCountries()).not.toContain('IS');
  });
});

describe('the impact preview', () => {
  const withoutKenya = SAMPLE_COUNTRIES.filter((country) => country !== 'KE');

  beforeAll(async () => {
    const client = await stack.createUser({ country: 'US', usdc: '100' });
    const provider = await stack.createUser({ country: 'KE', platform: 'android', usdc: '0' });
    await stack.createUser({ country: 'KE' });
    const terms = { client, provider, assetId: USDC };
    await createDraftAgreement(stack, { ...terms, role: 'client' });
    await createDraftAgreement(stack, { ...terms, role: 'provider', autoRelease: false });
    await createAcceptedAgreement(stack, terms);
    await createFundedAgreement(stack, terms);
  });

  function previewImpact(change: RuleChange) {
    return readBody(admin.http.post('/admin/rules/impact', { changes: [change] }));
  }

  it.each([
    ['removing a country', buildChange({ assetId: USDC }, withoutKenya), 2, 0, 2],
    ['turning an asset off', buildChange({ assetId: USDC }, SAMPLE_COUNTRIES, { enabled: false }), 3, 0, 3],
    [
      'removing a platform',
      buildChange({ feature: 'autoRelease' }, SAMPLE_COUNTRIES, { enabledPlatforms: ['ios'] }),
      1,
      0,
      1,
    ],
    ['moving an asset to another country', buildChange({ assetId: EURC }, ['KE']), 1, 2, 0],
  ])(
    'counts the users and unfunded agreements affected by %s',
    async (_name, change, losingUserCount, gainingUserCount, blockedAgreementCount) => {
      expect(await previewImpact(change)).toEqual({
        losingUserCount,
        gainingUserCount,
        blockedAgreementCount,
      });
    },
  );

  it('saves nothing', async () => {
    await previewImpact(buildChange({ assetId: USDC }, []));

    expect((await findAsset(USDC))?.enabledCountries).toEqual(SAMPLE_COUNTRIES);
  });
});
