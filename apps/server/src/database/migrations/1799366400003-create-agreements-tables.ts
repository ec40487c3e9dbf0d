import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateAgreementsTables1799366400003 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE agreements (
        id uuid PRIMARY KEY,
        sequence bigserial,
        share_code text NOT NULL UNIQUE,
        title text NOT NULL,
        status text NOT NULL,
        creator_role text NOT NULL,
        client_pub_key text REFERENCES profiles,
        provider_pub_key text REFERENCES profiles,
        asset_id text NOT NULL,
        total numeric NOT NULL,
        operator_fee_rate numeric NOT NULL,
        review_days integer NOT NULL,
        auto_release boolean NOT NULL,
        first_deadline timestamptz(3) NOT NULL,
        terms_hash text,
        contract_id text UNIQUE,
        funded_at timestamptz(3),
        funding_tx_hash text,
        escrow_balance numeric NOT NULL DEFAULT 0,
        escrow_problem text,
        created_at timestamptz(3) NOT NULL,
        accepted_at timestamptz(3),
        CONSTRAINT agreements_distinct_parties_check CHECK (client_pub_key <> provider_pub_key)
      );
      CREATE INDEX agreements_client_open_idx ON agreements (client_pub_key, sequence)
        WHERE status NOT IN ('Completed', 'Cancelled');
      CREATE INDEX agreements_client_closed_idx ON agreements (client_pub_key, sequence)
        WHERE status IN ('Completed', 'Cancelled');
      CREATE INDEX agreements_provider_open_idx ON agreements (provider_pub_key, sequence)
        WHERE status NOT IN ('Completed', 'Cancelled');
      CREATE INDEX agreements_provider_closed_idx ON agreements (provider_pub_key, sequence)
        WHERE status IN ('Completed', 'Cancelled');
      CREATE INDEX agreements_unfunded_idx ON agreements (first_deadline) WHERE status IN ('Draft', 'Accepted');

      CREATE TABLE milestones (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        agreement_id uuid NOT NULL REFERENCES agreements,
        index integer NOT NULL,
        title text NOT NULL,
        deliverables text NOT NULL,
        amount numeric NOT NULL,
        deadline timestamptz(3) NOT NULL,
        status text NOT NULL DEFAULT 'Pending',
        delivered_at timestamptz(3),
        review_ends_at timestamptz(3),
        delivery_hash text,
        dispute_respondent text,
        payout_problem text,
        payout_recipient text,
        admin_note text,
        settled_at timestamptz(3),
        settled_by text,
        release_tx_hash text
      );
      -- Covers the agreement list, which then reads no milestone rows.
      CREATE UNIQUE INDEX milestones_agreement_idx ON milestones (agreement_id, index)
        INCLUDE (amount, status, deadline, review_ends_at, dispute_respondent);
      CREATE INDEX milestones_pending_idx ON milestones (deadline) WHERE status = 'Pending';
      CREATE INDEX milestones_delivered_idx ON milestones (review_ends_at) WHERE status = 'Delivered';
      CREATE INDEX milestones_disputed_idx ON milestones (id) WHERE status = 'Disputed';

      CREATE TABLE agreement_events (
        id bigserial PRIMARY KEY,
        agreement_id uuid NOT NULL REFERENCES agreements,
        type text NOT NULL,
        actor_role text,
        milestone_index integer,
        tx_hash text,
        at timestamptz(3) NOT NULL
      );
      CREATE UNIQUE INDEX agreement_events_occurrence_idx
        ON agreement_events (agreement_id, type, coalesce(milestone_index, -1));

      CREATE TABLE disputes (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        milestone_id uuid NOT NULL UNIQUE REFERENCES milestones,
        status text NOT NULL,
        opened_by text,
        opened_at timestamptz(3) NOT NULL,
        evidence_hash text,
        resolved_at timestamptz(3),
        tx_hash text
      );
      CREATE INDEX disputes_open_idx ON disputes (opened_at) WHERE status = 'Open';

      CREATE TABLE statements (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        milestone_id uuid NOT NULL REFERENCES milestones,
        kind text NOT NULL,
        author_role text NOT NULL,
        text text NOT NULL,
        evidence_ids uuid[] NOT NULL,
        evidence_hash text NOT NULL,
        created_at timestamptz(3) NOT NULL,
        confirmed_at timestamptz(3),
        UNIQUE (milestone_id, kind, author_role, evidence_hash)
      );
      CREATE INDEX statements_unconfirmed_idx ON statements (created_at) WHERE confirmed_at IS NULL;

      CREATE TABLE evidence (
        id uuid PRIMARY KEY,
        milestone_id uuid NOT NULL REFERENCES milestones,
        uploader_pub_key text NOT NULL REFERENCES profiles,
        file_name text NOT NULL,
        mime text NOT NULL,
        size_bytes integer NOT NULL,
        sha256 text NOT NULL,
        is_staged boolean NOT NULL DEFAULT true,
        cited_at timestamptz(3),
        created_at timestamptz(3) NOT NULL
      );
      CREATE INDEX evidence_uploader_idx ON evidence (uploader_pub_key);
      CREATE INDEX evidence_staged_idx ON evidence (created_at) WHERE is_staged;

      CREATE TABLE evidence_chunks (
        evidence_id uuid NOT NULL REFERENCES evidence ON DELETE CASCADE,
        index integer NOT NULL,
        bytes bytea NOT NULL,
        PRIMARY KEY (evidence_id, index)
      );
      -- Images and PDFs are already compressed.
      ALTER TABLE evidence_chunks ALTER bytes SET STORAGE EXTERNAL;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      'DROP TABLE evidence_chunks, evidence, statements, disputes, agreement_events, milestones, agreements',
    );
  }
}
