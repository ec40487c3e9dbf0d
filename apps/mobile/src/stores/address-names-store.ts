import { createWalletStore } from './create-wallet-store';

/** The user's own names for addresses. They never leave the phone, so nobody else can attach one. */
const useAddressNamesStore = createWalletStore<{ namesByAddress: Record<string, string | undefined> }>(
  { name: 'address-names', version: 1 },
  () => ({ namesByAddress: {} }),
);

export function useAddressName(address: string): string | undefined {
  return useAddressNamesStore((state) => state.namesByAddress[address]);
}

/** An empty `name` removes the stored one. */
export function saveAddressName(address: string, name: string): void {
  useAddressNamesStore.setState(({ namesByAddress }) => ({
    namesByAddress: { ...namesByAddress, [address]: name || undefined },
  }));
}
