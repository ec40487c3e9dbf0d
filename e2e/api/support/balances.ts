import { Asset, Operation } from '@stellar/stellar-sdk';
import { type ApiUser, DEV_KEYS, NETWORK_SETTINGS, type TestStack, XLM } from '@tramo/dev-stack';
import { toDecimal } from '@tramo/domain';
import { onTestFinished } from 'vitest';
import { getSdkKeypair } from './direct-calls.ts';
import { SdkClient } from './sdk-client.ts';

export const FEE_ACCOUNT = NETWORK_SETTINGS.feeAccount;

/** Returns a function that gives the change of a balance since this call, such as "-5.05". */
export function trackBalance(stack: TestStack, address: string, assetId = XLM) {
  const initialBalance = stack.network.getBalance(address, assetId);
  return () => {
    const change = stack.network.getBalance(address, assetId) - initialBalance;
    return change < 0n ? `-${toDecimal(-change)}` : toDecimal(change);
  };
}

export async function removeUsdcTrustline(stack: TestStack, user: ApiUser) {
  const removal = Operation.changeTrust({
    asset: new Asset('USDC', DEV_KEYS.issuer.publicKey()),
    limit: '0',
  });
  await new SdkClient(stack.network).submitOperations(getSdkKeypair(user), [removal]);
}

/** Leaves the fee account without spendable XLM until the current test ends. */
export function emptyFeeAccount(stack: TestStack) {
  const balance = stack.network.getBalance(FEE_ACCOUNT, XLM);
  stack.network.setBalance(FEE_ACCOUNT, XLM, 10_000_000n);
  onTestFinished(() => stack.network.setBalance(FEE_ACCOUNT, XLM, balance));
}
