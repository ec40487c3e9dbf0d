import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateAvailabilityTables1799366400002 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE assets (
        id text PRIMARY KEY,
        name text NOT NULL,
        sponsorship_minimum numeric,
        enabled boolean NOT NULL,
        enabled_countries text[] NOT NULL,
        enabled_platforms text[] NOT NULL,
        has_been_enabled boolean NOT NULL,
        created_at timestamptz(3) NOT NULL DEFAULT now()
      );

      CREATE TABLE feature_rules (
        feature text PRIMARY KEY,
        enabled boolean NOT NULL,
        enabled_countries text[] NOT NULL,
        enabled_platforms text[] NOT NULL
      );
      INSERT INTO feature_rules
      SELECT feature, false, '{}', '{ios,android}'
      FROM unnest('{agreements,autoRelease,send,remittances,cashWithdrawal,localServices}'::text[]) feature;

      CREATE TABLE partners (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        name text NOT NULL,
        description text NOT NULL,
        feature text NOT NULL,
        countries text[] NOT NULL,
        methods text[] NOT NULL,
        assets jsonb NOT NULL,
        has_liquidity boolean NOT NULL,
        url text NOT NULL
      );

      CREATE TABLE fiat_rates (
        asset_id text NOT NULL REFERENCES assets ON DELETE CASCADE,
        currency text NOT NULL,
        rate numeric NOT NULL,
        updated_at timestamptz(3) NOT NULL,
        PRIMARY KEY (asset_id, currency)
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE fiat_rates, partners, feature_rules, assets');
  }
}
