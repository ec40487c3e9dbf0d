import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateAuthTables1799366400001 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE profiles (
        public_key text PRIMARY KEY,
        user_id uuid NOT NULL DEFAULT gen_random_uuid(),
        email text,
        display_name text,
        country text NOT NULL,
        platform text NOT NULL,
        fiat_currency text NOT NULL DEFAULT 'USD',
        push_token text,
        notification_preferences jsonb NOT NULL
          DEFAULT '{"alerts": true, "updateEmails": true, "reminderEmails": true}',
        created_at timestamptz(3) NOT NULL
      );

      CREATE TABLE sessions (
        token_hash bytea PRIMARY KEY,
        kind text NOT NULL,
        email text,
        public_key text REFERENCES profiles,
        expires_at timestamptz(3) NOT NULL
      );
      CREATE INDEX sessions_expiry_idx ON sessions (expires_at);
      CREATE INDEX sessions_wallet_idx ON sessions (public_key);

      CREATE TABLE challenges (
        nonce text PRIMARY KEY,
        public_key text NOT NULL,
        expires_at timestamptz(3) NOT NULL
      );

      CREATE TABLE one_time_codes (
        id bigserial PRIMARY KEY,
        email text NOT NULL,
        purpose text NOT NULL,
        code_hash bytea NOT NULL,
        attempt_count integer NOT NULL DEFAULT 0,
        sent_at timestamptz(3) NOT NULL
      );
      CREATE INDEX one_time_codes_recipient_idx ON one_time_codes (email, purpose);

      -- Unlogged: losing a minute of counts in a crash is harmless, and writes skip the WAL.
      CREATE UNLOGGED TABLE request_counts (
        key text PRIMARY KEY,
        request_count integer NOT NULL,
        expires_at timestamptz(3) NOT NULL
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE request_counts, one_time_codes, challenges, sessions, profiles');
  }
}
