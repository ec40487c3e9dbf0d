import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateIndexerTables1799366400007 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE indexer_cursor (
        id boolean PRIMARY KEY CHECK (id),
        version integer NOT NULL,
        event_cursor text,
        ledger integer NOT NULL,
        indexed_until timestamptz(3) NOT NULL,
        has_gap boolean NOT NULL
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE indexer_cursor');
  }
}
