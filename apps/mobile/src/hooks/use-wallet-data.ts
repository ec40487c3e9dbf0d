import { createWalletData, type WalletData } from '../utils/holdings';
import { useAccountQuery } from './use-account-query';
import { useAvailability } from './use-availability';

interface WalletDataState {
  data: WalletData | undefined;
  dataUpdatedAt: number;
  error: Error | null;
  isPaused: boolean;
  refetch: () => Promise<unknown>;
}

/** Joins the account's balances with the availability rules. */
export function useWalletData(): WalletDataState {
  const account = useAccountQuery();
  const availability = useAvailability();
  return {
    data: account.data && availability.data && createWalletData(account.data, availability.data),
    dataUpdatedAt: account.dataUpdatedAt,
    error: account.error ?? availability.error,
    isPaused: account.isPaused || availability.isPaused,
    refetch: () => Promise.all([account.refetch(), availability.refetch()]),
  };
}
