import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateActivityTables1799366400008 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE activity (
        public_key text NOT NULL,
        id text COLLATE "C" NOT NULL,
        tx_hash text NOT NULL,
        kind text NOT NULL,
        direction text NOT NULL,
        asset_id text NOT NULL,
        amount numeric NOT NULL,
        counterparty text NOT NULL,
        memo text,
        operator_fee numeric NOT NULL,
        network_fee numeric NOT NULL,
        agreement_id uuid REFERENCES agreements,
        milestone_index integer,
        at timestamptz(3) NOT NULL,
        PRIMARY KEY (public_key, id)
      );
      CREATE INDEX activity_tx_hash_idx ON activity (tx_hash);
      CREATE INDEX activity_agreement_items_idx ON activity (public_key, id) WHERE agreement_id IS NOT NULL;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE activity');
  }
}
