import { Global, Module } from '@nestjs/common';
import { CONFIG } from '../config/config.module.ts';
import type { Config } from '../config/config.ts';
import { LedgerReader } from './ledger-reader.ts';
import { NetworkClock } from './network-clock.ts';
import { RpcClient } from './rpc-client.ts';

@Global()
@Module({
  providers: [
    {
      provide: RpcClient,
      inject: [CONFIG],
      useFactory: (config: Config) => new RpcClient(config.STELLAR_RPC_URL),
    },
    {
      provide: LedgerReader,
      inject: [RpcClient, CONFIG],
      useFactory: (rpc: RpcClient, config: Config) =>
        new LedgerReader(rpc, config.STELLAR_NETWORK_PASSPHRASE),
    },
    NetworkClock,
  ],
  exports: [RpcClient, LedgerReader, NetworkClock],
})
export class StellarModule {}
