import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateAdminTables1799366400011 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE decisions (
        milestone_id uuid PRIMARY KEY REFERENCES milestones,
        outcome text NOT NULL,
        admin_email text NOT NULL
      );

      CREATE TABLE audit_entries (
        id bigserial PRIMARY KEY,
        actor text NOT NULL,
        action text NOT NULL,
        target_id text,
        target_name text,
        old_values json NOT NULL,
        new_values json NOT NULL,
        created_at timestamptz(3) NOT NULL DEFAULT now()
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE audit_entries, decisions');
  }
}
