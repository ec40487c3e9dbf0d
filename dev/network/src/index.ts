export { type LocalNetwork, type NetworkOptions, startNetwork } from './local-network.ts';
export type { RpcFault, RpcFaultSelector } from './rpc/rpc-server.ts';
