import { useSettingsStore } from '../stores/settings-store';

const MASK = '••••';

/** Returns a function that replaces a formatted amount while "hide balances" is on. */
export function useBalanceMask(): (amountText: string) => string {
  const hideBalances = useSettingsStore((settings) => settings.hideBalances);
  return (amountText) => (hideBalances ? MASK : amountText);
}
