/** Shortens an address for a list row, such as "GBAW…G3VJX". */
export function shortenAddress(address: string): string {
  return `${address.slice(0, 4)}…${address.slice(-5)}`;
}
