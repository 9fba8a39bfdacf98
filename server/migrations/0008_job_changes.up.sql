ALTER TABLE jobs ADD CONSTRAINT jobs_escrow_id_fkey FOREIGN KEY (escrow_id) REFERENCES escrows;
ALTER TABLE quotes ADD CONSTRAINT quotes_supplier_quote_id_fkey FOREIGN KEY (supplier_quote_id) REFERENCES supplier_quotes;

CREATE TABLE questions (
    id uuid PRIMARY KEY,
    job_id uuid NOT NULL REFERENCES jobs,
    asker_id uuid NOT NULL REFERENCES users,
    text text NOT NULL,
    answer text,
    answer_photo_id uuid REFERENCES media ON DELETE SET NULL,
    answered_by uuid REFERENCES users,
    answered_at timestamptz,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON questions (job_id, created_at);
CREATE INDEX ON questions (answer_photo_id) WHERE answer_photo_id IS NOT NULL;

CREATE TABLE visits (
    id uuid PRIMARY KEY,
    job_id uuid NOT NULL REFERENCES jobs,
    proposer_id uuid NOT NULL REFERENCES users,
    proposer_side text NOT NULL CHECK (proposer_side IN ('client', 'professional')),
    starts_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL CHECK (ends_at > starts_at),
    status text NOT NULL CHECK (status IN ('proposed', 'accepted', 'replaced', 'cancelled')),
    -- Set from acceptance until the reminder is sent.
    reminder_due_at timestamptz,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON visits (job_id, starts_at);
CREATE INDEX ON visits (reminder_due_at) WHERE status = 'accepted' AND reminder_due_at IS NOT NULL;
CREATE UNIQUE INDEX visits_one_proposed_key ON visits (job_id) WHERE status = 'proposed';

-- Status 'accepted' means paid into the job's escrow.
CREATE TABLE change_orders (
    id uuid PRIMARY KEY,
    job_id uuid NOT NULL REFERENCES jobs,
    artisan_id uuid NOT NULL REFERENCES users,
    items jsonb NOT NULL,
    labour_kobo bigint NOT NULL,
    total_kobo bigint NOT NULL CHECK (total_kobo > 0),
    reason text NOT NULL,
    photo_id uuid REFERENCES media ON DELETE SET NULL,
    status text NOT NULL CHECK (status IN ('sent', 'accepted', 'declined', 'expired', 'withdrawn')),
    approved_by uuid REFERENCES users,
    rejection_reason text,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON change_orders (job_id, created_at);
CREATE INDEX ON change_orders (photo_id) WHERE photo_id IS NOT NULL;
CREATE UNIQUE INDEX change_orders_one_sent_key ON change_orders (job_id) WHERE status = 'sent';
