import { Global, Logger, Module } from '@nestjs/common';
import { TypeOrmModule, type TypeOrmModuleOptions } from '@nestjs/typeorm';
import type { ClientBase } from 'pg';
import type { DataSourceOptions } from 'typeorm';
import { CONFIG } from '../config/config.module.ts';
import type { Config } from '../config/config.ts';
import { openDataSource, SCHEMA_OPTIONS } from './data-source.ts';
import { PreparedQueriesService } from './prepared-queries.service.ts';

export const CONNECTION_TIMEOUT_MS = 10_000;

function createOptions(config: Config): TypeOrmModuleOptions {
  const logger = new Logger('Database');
  return {
    ...SCHEMA_OPTIONS,
    url: config.DATABASE_URL,
    applicationName: 'tramo',
    poolSize: config.DATABASE_POOL_SIZE,
    connectTimeoutMS: CONNECTION_TIMEOUT_MS,
    poolErrorHandler: (error: Error) => logger.warn(`Idle connection lost: ${error.message}`),
    // TypeORM listens for errors one microtask after it takes a connection from the pool. Without a
    // permanent listener, a connection that is lost in between ends the process.
    extra: { onConnect: (client: ClientBase) => client.on('error', (error) => logger.debug(error.message)) },
    autoLoadEntities: true,
    toRetry: () => false,
  };
}

@Global()
@Module({
  imports: [
    TypeOrmModule.forRootAsync({
      inject: [CONFIG],
      useFactory: createOptions,
      dataSourceFactory: (options) => openDataSource(options as DataSourceOptions),
    }),
  ],
  providers: [PreparedQueriesService],
  exports: [PreparedQueriesService],
})
export class DatabaseModule {}
