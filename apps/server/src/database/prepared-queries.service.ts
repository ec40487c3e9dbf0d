import { Injectable } from '@nestjs/common';
import type { Pool, QueryResultRow } from 'pg';
import { DataSource } from 'typeorm';
import type { PostgresDriver } from 'typeorm/driver/postgres/PostgresDriver.js';

export interface PreparedQuery {
  /** Unique per `text`. */
  name: string;
  text: string;
}

/**
 * Runs the most frequent reads as named statements on TypeORM's pool. PostgreSQL then plans each
 * once per connection; planning a join takes longer than executing it, and TypeORM cannot name one.
 */
@Injectable()
export class PreparedQueriesService {
  private readonly pool: Pool;

  constructor(dataSource: DataSource) {
    this.pool = (dataSource.driver as PostgresDriver).master;
  }

  async findRows<Row extends QueryResultRow>(query: PreparedQuery, values: unknown[]): Promise<Row[]> {
    const { rows } = await this.pool.query<Row>(query, values);
    return rows;
  }
}
