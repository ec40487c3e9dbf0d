import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateTransactionsTables1799366400005 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE transactions (
        hash text PRIMARY KEY,
        fee_bump_hash text UNIQUE,
        type text NOT NULL,
        status text NOT NULL,
        signer text,
        source text NOT NULL,
        sequence bigint NOT NULL,
        agreement_id uuid REFERENCES agreements,
        milestone_id uuid REFERENCES milestones,
        asset_id text,
        amount numeric,
        operator_fee numeric NOT NULL DEFAULT 0,
        destination text,
        memo jsonb,
        evidence_hash text,
        fee_payer text NOT NULL,
        inclusion_fee numeric NOT NULL,
        max_fee numeric NOT NULL,
        fee_charged numeric,
        envelope text NOT NULL,
        signed_envelope text,
        unrejected_send_count integer NOT NULL DEFAULT 0,
        ledger integer,
        failure_code text,
        created_at timestamptz(3) NOT NULL,
        expires_at timestamptz(3) NOT NULL,
        submitted_at timestamptz(3),
        finished_at timestamptz(3)
      );
      CREATE UNIQUE INDEX transactions_pending_source_idx ON transactions (source) WHERE status = 'Pending';
      CREATE UNIQUE INDEX transactions_pending_signer_idx ON transactions (signer) WHERE status = 'Pending';
      CREATE UNIQUE INDEX transactions_activation_idx ON transactions (signer)
        WHERE type = 'activate' AND status IN ('Pending', 'Confirmed');
      CREATE INDEX transactions_confirmed_signer_idx ON transactions (signer, ledger)
        WHERE status = 'Confirmed';
      CREATE INDEX transactions_prepared_idx ON transactions (expires_at) WHERE status = 'Prepared';
      CREATE INDEX transactions_covered_idx ON transactions (submitted_at) WHERE fee_payer = 'operator';
      CREATE INDEX transactions_agreement_idx ON transactions (agreement_id)
        INCLUDE (status, ledger, type, milestone_id) WHERE agreement_id IS NOT NULL;

      CREATE TABLE operator_jobs (
        id bigserial PRIMARY KEY,
        key text NOT NULL,
        request jsonb NOT NULL,
        status text NOT NULL DEFAULT 'Queued',
        attempt_count integer NOT NULL DEFAULT 0,
        transaction_hash text REFERENCES transactions,
        failure_code text,
        created_at timestamptz(3) NOT NULL DEFAULT now(),
        finished_at timestamptz(3)
      );
      CREATE UNIQUE INDEX operator_jobs_active_key_idx ON operator_jobs (key)
        WHERE status IN ('Queued', 'Pending');
      CREATE INDEX operator_jobs_queue_idx ON operator_jobs (id) WHERE status = 'Queued';
      CREATE INDEX operator_jobs_history_idx ON operator_jobs (key, id);
      CREATE INDEX operator_jobs_transaction_idx ON operator_jobs (transaction_hash);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE operator_jobs, transactions');
  }
}
