/** Stroops of XLM that the network reserves for each trustline or other subentry. */
export const BASE_RESERVE = 5_000_000n;
/** The reserve of an account without subentries, and so the smallest payment that creates one. */
export const MIN_STARTING_BALANCE = 2n * BASE_RESERVE;
