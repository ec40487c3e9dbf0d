import * as xdr from '@stellar/js-xdr';
import { Asset, Hash } from './basic-types.ts';
import { ScAddress, ScSymbol, ScVec } from './contract-values.ts';

export const PreimageType = xdr.enumType('ContractIDPreimageType', { fromAddress: 0, fromAsset: 1 });
const FromAddress = xdr.struct('ContractIDPreimageFromAddress', { address: ScAddress, salt: Hash });

export const ContractIdPreimage = xdr.union('ContractIDPreimage', {
  switchOn: PreimageType,
  cases: [
    xdr.unionCase('fromAddress', PreimageType.fromAddress, xdr.field('fromAddress', FromAddress)),
    xdr.unionCase('fromAsset', PreimageType.fromAsset, xdr.field('fromAsset', Asset)),
  ],
});
export type ContractIdPreimage = xdr.Infer<typeof ContractIdPreimage>;

export const ExecutableType = xdr.enumType('ContractExecutableType', { wasm: 0 });
const ContractExecutable = xdr.union('ContractExecutable', {
  switchOn: ExecutableType,
  cases: [xdr.unionCase('wasm', ExecutableType.wasm, xdr.field('wasmHash', Hash))],
});

const ContractCreation = xdr.struct('CreateContractArgsV2', {
  contractIdPreimage: ContractIdPreimage,
  executable: ContractExecutable,
  constructorArgs: ScVec,
});
export type ContractCreation = xdr.Infer<typeof ContractCreation>;

const ContractCall = xdr.struct('InvokeContractArgs', {
  contractAddress: ScAddress,
  functionName: ScSymbol,
  args: ScVec,
});
export type ContractCall = xdr.Infer<typeof ContractCall>;

export const HostFunctionType = xdr.enumType('HostFunctionType', { invokeContract: 0, createContractV2: 3 });
const HostFunction = xdr.union('HostFunction', {
  switchOn: HostFunctionType,
  cases: [
    xdr.unionCase('invokeContract', HostFunctionType.invokeContract, xdr.field('call', ContractCall)),
    xdr.unionCase(
      'createContractV2',
      HostFunctionType.createContractV2,
      xdr.field('creation', ContractCreation),
    ),
  ],
});
export type HostFunction = xdr.Infer<typeof HostFunction>;

export const AuthorizedType = xdr.enumType('SorobanAuthorizedFunctionType', {
  contractFn: 0,
  createContractV2: 2,
});
const AuthorizedFunction = xdr.union('SorobanAuthorizedFunction', {
  switchOn: AuthorizedType,
  cases: [
    xdr.unionCase('contractFn', AuthorizedType.contractFn, xdr.field('call', ContractCall)),
    xdr.unionCase(
      'createContractV2',
      AuthorizedType.createContractV2,
      xdr.field('creation', ContractCreation),
    ),
  ],
});

export interface AuthorizedInvocation {
  function: xdr.Infer<typeof AuthorizedFunction>;
  subInvocations: AuthorizedInvocation[];
}
const NestedInvocation = xdr.lazy(() => AuthorizedInvocation);
const AuthorizedInvocation: xdr.XdrType<AuthorizedInvocation> = xdr.struct('SorobanAuthorizedInvocation', {
  function: AuthorizedFunction,
  subInvocations: xdr.array(NestedInvocation, xdr.UNBOUNDED_MAX_LENGTH),
});

export const CredentialsType = xdr.enumType('SorobanCredentialsType', { sourceAccount: 0 });
const AuthorizationEntry = xdr.struct('SorobanAuthorizationEntry', {
  // The source-account arm is void, so the union consists of its discriminant.
  credentials: CredentialsType,
  rootInvocation: AuthorizedInvocation,
});

export const InvokeHostFunctionOp = xdr.struct('InvokeHostFunctionOp', {
  hostFunction: HostFunction,
  auth: xdr.array(AuthorizationEntry, xdr.UNBOUNDED_MAX_LENGTH),
});
