import { parseEscrowStorage } from '../../../apps/server/src/stellar/escrow-storage.ts';
import { buildInstanceKey } from '../../../apps/server/src/stellar/ledger-keys.ts';
import { RpcClient } from '../../../apps/server/src/stellar/rpc-client.ts';

export async function readEscrowStorage(rpcUrl: string, contractId: string) {
  const [instance] = await new RpcClient(rpcUrl).getLedgerEntries([buildInstanceKey(contractId)]);
  return parseEscrowStorage(instance!);
}
