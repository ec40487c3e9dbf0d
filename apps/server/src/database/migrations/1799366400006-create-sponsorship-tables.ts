import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateSponsorshipTables1799366400006 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE sponsorships (
        agreement_id uuid PRIMARY KEY REFERENCES agreements,
        provider text NOT NULL,
        asset_id text NOT NULL,
        cost numeric NOT NULL,
        reserved_at timestamptz(3) NOT NULL
      );
      CREATE INDEX sponsorships_provider_idx ON sponsorships (provider);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE sponsorships');
  }
}
