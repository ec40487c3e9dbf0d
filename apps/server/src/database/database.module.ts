import { Global, Logger, Module } from '@nestjs/common';
import { TypeOrmModule, type TypeOrmModuleOptions } from '@nestjs/typeorm';
import type { DataSourceOptions } from 'typeorm';
import { CONFIG } from '../config/config.module.ts';
import type { Config } from '../config/config.ts';
import { openDataSource } from './data-source.ts';
import { MIGRATIONS } from './migrations/index.ts';
import { PreparedQueriesService } from './prepared-queries.service.ts';
import { SnakeCaseNamingStrategy } from './snake-case-naming.strategy.ts';

export const CONNECTION_TIMEOUT_MS = 10_000;

function createOptions(config: Config): TypeOrmModuleOptions {
  const logger = new Logger('Database');
  return {
    type: 'postgres',
    url: config.DATABASE_URL,
    applicationName: 'tramo',
    poolSize: config.DATABASE_POOL_SIZE,
    connectTimeoutMS: CONNECTION_TIMEOUT_MS,
    poolErrorHandler: (error: Error) => logger.warn(`Idle connection lost: ${error.message}`),
    // Selects gen_random_uuid(), which is built into PostgreSQL 13 and later.
    uuidExtension: 'pgcrypto',
    installExtensions: false,
    namingStrategy: new SnakeCaseNamingStrategy(),
    autoLoadEntities: true,
    migrations: MIGRATIONS,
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
