import { create } from 'zustand';

/** The network time of the latest API response, in epoch milliseconds. Waiting times and rate ages use it. */
export const useNetworkTime = create<number>(() => Date.now());
