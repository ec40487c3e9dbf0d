import {
  Address,
  hash,
  nativeToScVal,
  Operation,
  SorobanDataBuilder,
  StrKey,
  xdr,
} from '@stellar/stellar-sdk';
import { describe, expect, it } from 'vitest';
import { buildEnvelope, buildSdkEnvelope, NETWORK, RECIPIENT, SIGNER, USDC } from '../../test/fixtures.ts';
import type { FundAction } from './plan.ts';

const TERMS_HASH = 'cd'.repeat(32);
const EVIDENCE_HASH = 'ef'.repeat(32);
const PARAMETERS = { sorobanData: new SorobanDataBuilder().setResourceFee(1000).build().toXdr('base64') };
const TOKEN_ID = USDC.contractId(NETWORK.passphrase);

const contractIdPreimage = xdr.ContractIdPreimage.contractIdPreimageFromAddress(
  new xdr.ContractIdPreimageFromAddress({
    address: new Address(SIGNER).toScAddress(),
    salt: Buffer.from(TERMS_HASH, 'hex'),
  }),
);
const hashPreimage = xdr.HashIdPreimage.envelopeTypeContractId(
  new xdr.HashIdPreimageContractId({ networkId: hash(Buffer.from(NETWORK.passphrase)), contractIdPreimage }),
);
const CONTRACT_ID = StrKey.encodeContract(hash(hashPreimage.toXdr()));

function toAddress(address: string) {
  return new Address(address).toScVal();
}

function toI128(value: bigint) {
  return nativeToScVal(value, { type: 'i128' });
}

function toStruct(fields: Record<string, xdr.ScVal>) {
  const entries = Object.entries(fields).map(
    ([name, val]) => new xdr.ScMapEntry({ key: xdr.ScVal.scvSymbol(name), val }),
  );
  return xdr.ScVal.scvMap(entries);
}

function authorizeCall(
  contractId: string,
  functionName: string,
  args: xdr.ScVal[],
  subInvocations: xdr.SorobanAuthorizedInvocation[] = [],
) {
  const call = new xdr.InvokeContractArgs({
    contractAddress: new Address(contractId).toScAddress(),
    functionName,
    args,
  });
  return new xdr.SorobanAuthorizedInvocation({
    function: xdr.SorobanAuthorizedFunction.sorobanAuthorizedFunctionTypeContractFn(call),
    subInvocations,
  });
}

function toAuthorization(rootInvocation: xdr.SorobanAuthorizedInvocation) {
  const credentials = xdr.SorobanCredentials.sorobanCredentialsSourceAccount();
  return [new xdr.SorobanAuthorizationEntry({ credentials, rootInvocation })];
}

describe('fund', () => {
  const action: Omit<FundAction, 'operatorFee'> = {
    type: 'fund',
    termsHash: TERMS_HASH,
    provider: RECIPIENT,
    assetId: USDC.toString(),
    reviewDays: 3,
    autoRelease: true,
    milestones: [
      { amount: 1000n, deadline: 1_800_000_000 },
      { amount: 1500n, deadline: 1_900_000_000 },
    ],
  };
  const terms = toStruct({
    arbiter: toAddress(NETWORK.arbiterAccount),
    auto_release: xdr.ScVal.scvBool(true),
    client: toAddress(SIGNER),
    milestones: xdr.ScVal.scvVec(
      action.milestones.map(({ amount, deadline }) =>
        toStruct({ amount: toI128(amount), deadline: nativeToScVal(deadline, { type: 'u64' }) }),
      ),
    ),
    provider: toAddress(RECIPIENT),
    review_days: xdr.ScVal.scvU32(3),
    token: toAddress(TOKEN_ID),
  });

  function authorizeTransfer(recipient: string, amount: bigint) {
    return authorizeCall(TOKEN_ID, 'transfer', [toAddress(SIGNER), toAddress(recipient), toI128(amount)]);
  }

  function buildExpectedEnvelope(operatorFee: bigint, transfers: xdr.SorobanAuthorizedInvocation[]) {
    const constructorArgs = [terms, toAddress(NETWORK.feeAccount), toI128(operatorFee)];
    const executable = xdr.ContractExecutable.contractExecutableWasm(
      Buffer.from(NETWORK.escrowWasmHash, 'hex'),
    );
    const creation = new xdr.CreateContractArgsV2({ contractIdPreimage, executable, constructorArgs });
    const tree = new xdr.SorobanAuthorizedInvocation({
      function: xdr.SorobanAuthorizedFunction.sorobanAuthorizedFunctionTypeCreateContractV2HostFn(creation),
      subInvocations: [authorizeCall(CONTRACT_ID, '__constructor', constructorArgs, transfers)],
    });
    const func = xdr.HostFunction.hostFunctionTypeCreateContractV2(creation);
    return buildSdkEnvelope(
      [Operation.invokeHostFunction({ func, auth: toAuthorization(tree) })],
      PARAMETERS,
    );
  }

  it('authorizes the deployment and exactly two transfers', () => {
    const transfers = [authorizeTransfer(CONTRACT_ID, 2500n), authorizeTransfer(NETWORK.feeAccount, 25n)];

    expect(buildEnvelope({ ...action, operatorFee: 25n }, PARAMETERS)).toBe(
      buildExpectedEnvelope(25n, transfers),
    );
  });

  it('authorizes no fee transfer when the operator fee is zero', () => {
    const transfers = [authorizeTransfer(CONTRACT_ID, 2500n)];

    expect(buildEnvelope({ ...action, operatorFee: 0n }, PARAMETERS)).toBe(
      buildExpectedEnvelope(0n, transfers),
    );
  });
});

describe('escrow calls', () => {
  const milestone = { contractId: CONTRACT_ID, milestoneIndex: 4 };
  const index = xdr.ScVal.scvU32(4);
  const evidence = xdr.ScVal.scvBytes(Buffer.from(EVIDENCE_HASH, 'hex'));

  it.each([
    ['record_delivery', { type: 'recordDelivery', evidenceHash: EVIDENCE_HASH }, [evidence]],
    ['open_dispute', { type: 'openDispute', evidenceHash: EVIDENCE_HASH }, [toAddress(SIGNER), evidence]],
    ['approve_milestone', { type: 'approve' }, []],
    ['refund_milestone', { type: 'refund' }, []],
    ['reclaim_milestone', { type: 'reclaim' }, []],
    ['resolve_milestone', { type: 'resolve', outcome: 'Release' }, [xdr.ScVal.scvU32(0)]],
    ['resolve_milestone', { type: 'resolve', outcome: 'Refund' }, [xdr.ScVal.scvU32(1)]],
  ] as const)('%s authorizes only itself', (name, action, extraArgs) => {
    const args = [index, ...extraArgs];
    const auth = toAuthorization(authorizeCall(CONTRACT_ID, name, args));
    const operation = Operation.invokeContractFunction({ contract: CONTRACT_ID, function: name, args, auth });

    expect(buildEnvelope({ ...action, ...milestone }, PARAMETERS)).toBe(
      buildSdkEnvelope([operation], PARAMETERS),
    );
  });

  it('release_milestone authorizes nothing', () => {
    const operation = Operation.invokeContractFunction({
      contract: CONTRACT_ID,
      function: 'release_milestone',
      args: [index],
    });

    expect(buildEnvelope({ type: 'release', ...milestone }, PARAMETERS)).toBe(
      buildSdkEnvelope([operation], PARAMETERS),
    );
  });
});
