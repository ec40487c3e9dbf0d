import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateNotificationsTables1799366400009 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE notifications (
        id bigserial PRIMARY KEY,
        recipient text NOT NULL REFERENCES profiles,
        occurrence_key text NOT NULL,
        type text NOT NULL,
        agreement_id uuid NOT NULL REFERENCES agreements,
        milestone_index integer,
        title text NOT NULL,
        body text NOT NULL,
        is_read boolean NOT NULL DEFAULT false,
        created_at timestamptz(3) NOT NULL,
        UNIQUE (occurrence_key, recipient)
      );
      CREATE INDEX notifications_recipient_idx ON notifications (recipient, id);
      CREATE INDEX notifications_unread_idx ON notifications (recipient, id) WHERE NOT is_read;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE notifications');
  }
}
