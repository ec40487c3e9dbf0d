import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreatePayoutsTables1799366400010 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE payout_retries (
        milestone_id uuid PRIMARY KEY REFERENCES milestones,
        failed_job_id bigint NOT NULL,
        attempt_count integer NOT NULL,
        next_attempt_at timestamptz(3) NOT NULL
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE payout_retries');
  }
}
