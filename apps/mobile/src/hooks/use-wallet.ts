import { useWalletStore } from '../stores/wallet-store';

export function useWallet(): { publicKey: string } {
  const publicKey = useWalletStore((state) => state.publicKey);
  if (!publicKey) throw new Error('useWallet was called outside the (main) route group');
  return { publicKey };
}
