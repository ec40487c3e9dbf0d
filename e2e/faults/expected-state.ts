import { rpc, scValToNative, xdr } from '@stellar/stellar-sdk';
import type { LocalNetwork } from '@tramo/dev-network';
import { calculateOperatorFee, type Role, sumAmounts } from '@tramo/domain';
import { type AgreementPlan, getFinalStatus, listSteps } from './plans.ts';

const OPERATOR_FEE_RATE = '0.01';
const EVENT_PAGE_SIZE = 10_000;

/** Returns how the plan changes each balance of its asset, network fees excluded. */
export function getExpectedChanges({ milestones, paymentAmount }: AgreementPlan) {
  const total = sumAmounts(milestones.map(({ amount }) => amount));
  const released = milestones.filter(({ path }) => getFinalStatus(path) === 'Released');
  const provider = paymentAmount + sumAmounts(released.map(({ amount }) => amount));
  const operator = sumAmounts(
    [total, paymentAmount].map((amount) => calculateOperatorFee(amount, OPERATOR_FEE_RATE)),
  );
  return { client: -provider - operator, provider, operator };
}

export function listExpectedNotifications({ milestones }: AgreementPlan, role: Role) {
  const steps = milestones.flatMap(({ path }) => listSteps(path)).filter(({ actor }) => actor !== role);
  return [role === 'client' ? 'accepted' : 'funded', ...steps.map(({ notification }) => notification)];
}

/** Sums the network's own fee events by payer, so that the server's records play no part. */
export async function sumNetworkFees(network: LocalNetwork, startLedger: number) {
  const server = new rpc.Server(network.url, { allowHttp: true });
  const query = {
    filters: [{ topics: [[xdr.ScVal.scvSymbol('fee').toXdr('base64'), '*']] }],
    limit: EVENT_PAGE_SIZE,
  };
  const feesByPayer = new Map<string, bigint>();
  let page = await server.getEvents({ ...query, startLedger });
  while (page.events.length > 0) {
    for (const { topic, value } of page.events) {
      const payer: string = scValToNative(topic[1]!);
      feesByPayer.set(payer, (feesByPayer.get(payer) ?? 0n) + scValToNative(value));
    }
    page = await server.getEvents({ ...query, cursor: page.cursor });
  }
  return feesByPayer;
}
