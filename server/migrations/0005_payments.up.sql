-- An account's id is that of its user or its escrow.
CREATE TABLE ledger_accounts (
    id uuid PRIMARY KEY,
    kind text NOT NULL CHECK (kind IN ('wallet', 'escrow')),
    balance_kobo bigint NOT NULL CHECK (balance_kobo >= 0)
);

-- A null account is the gateway. It has no row, because every deposit would contend for it.
CREATE TABLE ledger_transfers (
    id uuid PRIMARY KEY,
    kind text NOT NULL
        CHECK (kind IN ('deposit', 'advance', 'release', 'refund', 'withdrawal', 'withdrawal_reversal')),
    source_id uuid REFERENCES ledger_accounts,
    destination_id uuid REFERENCES ledger_accounts,
    amount_kobo bigint NOT NULL CHECK (amount_kobo > 0),
    idempotency_key text NOT NULL UNIQUE,
    created_at timestamptz NOT NULL,
    CHECK (source_id IS DISTINCT FROM destination_id)
);
CREATE INDEX ON ledger_transfers (source_id, created_at) WHERE source_id IS NOT NULL;
CREATE INDEX ON ledger_transfers (destination_id, created_at) WHERE destination_id IS NOT NULL;
CREATE TRIGGER ledger_transfers_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger_transfers
    FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();

CREATE TABLE escrows (
    id uuid PRIMARY KEY,
    ref_type text NOT NULL CHECK (ref_type IN ('job', 'order')),
    ref_id uuid NOT NULL,
    -- The job itself, or the job whose payment funds this order.
    job_id uuid REFERENCES jobs,
    title text NOT NULL,
    payer_id uuid NOT NULL REFERENCES users,
    payee_id uuid NOT NULL REFERENCES users,
    is_paid_by_approver boolean NOT NULL,
    amount_kobo bigint NOT NULL CHECK (amount_kobo > 0),
    released_kobo bigint NOT NULL CHECK (released_kobo >= 0),
    refunded_kobo bigint NOT NULL CHECK (refunded_kobo >= 0),
    status text NOT NULL CHECK (status IN
        ('pending_payment', 'held', 'partially_released', 'released', 'refunded', 'disputed', 'expired')),
    gateway_ref text,
    receipt_number bigint UNIQUE,
    confirmation_requested_at timestamptz,
    reminded_at timestamptz,
    funded_at timestamptz,
    settled_at timestamptz,
    created_at timestamptz NOT NULL,
    CHECK (payer_id <> payee_id),
    CHECK (released_kobo + refunded_kobo <= amount_kobo)
);
CREATE SEQUENCE receipt_numbers OWNED BY escrows.receipt_number;
CREATE UNIQUE INDEX escrows_one_funded_key ON escrows (ref_id, ref_type) WHERE funded_at IS NOT NULL;
CREATE INDEX ON escrows (job_id);
CREATE INDEX ON escrows (payer_id, funded_at, id);
CREATE INDEX ON escrows (payee_id, funded_at, id);
CREATE INDEX ON escrows (confirmation_requested_at, id) WHERE confirmation_requested_at IS NOT NULL;
CREATE INDEX ON escrows (payer_id) WHERE funded_at IS NOT NULL AND settled_at IS NULL;
CREATE INDEX ON escrows (payee_id) WHERE funded_at IS NOT NULL AND settled_at IS NULL;

CREATE TABLE checkouts (
    id uuid PRIMARY KEY,
    escrow_id uuid NOT NULL REFERENCES escrows,
    -- The escrow of an order that the same payment funds.
    supplier_escrow_id uuid REFERENCES escrows,
    -- The job or the material request.
    parent_id uuid NOT NULL,
    purpose text NOT NULL CHECK (purpose IN ('quote', 'change_order', 'supplier_quote')),
    source_id uuid NOT NULL,
    payer_id uuid NOT NULL REFERENCES users,
    amount_kobo bigint NOT NULL CHECK (amount_kobo > 0),
    status text NOT NULL CHECK (status IN ('open', 'paid', 'closed')),
    is_restarted boolean NOT NULL,
    expires_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL
);
-- Clients choose the ids of jobs and material requests, so the two can be equal.
CREATE UNIQUE INDEX checkouts_one_open_key ON checkouts (parent_id, (purpose = 'supplier_quote'))
    WHERE status = 'open';
CREATE INDEX ON checkouts (escrow_id, created_at);
CREATE INDEX ON checkouts (payer_id) WHERE status = 'open';
CREATE INDEX ON checkouts (expires_at) WHERE status = 'open';

CREATE TABLE charges (
    id uuid PRIMARY KEY,
    checkout_id uuid NOT NULL REFERENCES checkouts,
    escrow_id uuid NOT NULL REFERENCES escrows,
    reference text NOT NULL UNIQUE,
    amount_kobo bigint NOT NULL CHECK (amount_kobo > 0),
    -- Null until the gateway has answered about this reference.
    status text CHECK (status IN ('pending', 'succeeded', 'failed')),
    attempt_number integer NOT NULL,
    checkout_url text,
    bank_transfer jsonb,
    -- When the gateway is next polled. Null once polling has ended.
    due_at timestamptz,
    created_at timestamptz NOT NULL,
    UNIQUE (checkout_id, attempt_number)
);
CREATE INDEX ON charges (due_at) WHERE due_at IS NOT NULL;

-- Money that arrived. Its id is the gateway's, so each transaction is applied once.
CREATE TABLE gateway_transactions (
    id text PRIMARY KEY,
    charge_id uuid NOT NULL REFERENCES charges,
    amount_kobo bigint NOT NULL CHECK (amount_kobo > 0),
    created_at timestamptz NOT NULL
);

-- A body can hold personal data and is never trusted, so only its reference is stored.
CREATE TABLE payment_webhooks (
    id uuid PRIMARY KEY,
    reference text NOT NULL,
    -- When processing is retried. Null once it has succeeded.
    due_at timestamptz,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON payment_webhooks (due_at) WHERE due_at IS NOT NULL;

CREATE TABLE wallet_transactions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    kind text NOT NULL CHECK (kind IN ('credit', 'advance', 'refund', 'withdrawal')),
    amount_kobo bigint NOT NULL CHECK (amount_kobo > 0),
    status text NOT NULL CHECK (status IN ('pending', 'paid', 'failed')),
    escrow_id uuid REFERENCES escrows,
    -- A withdrawal's bank and the last digits of its account.
    destination text,
    failure_reason text,
    created_at timestamptz NOT NULL,
    CHECK ((kind = 'withdrawal') = (escrow_id IS NULL)),
    CHECK (kind = 'withdrawal' OR status = 'paid')
);
CREATE INDEX ON wallet_transactions (user_id, created_at, id);

CREATE TABLE bank_accounts (
    user_id uuid PRIMARY KEY REFERENCES users,
    bank_code text NOT NULL,
    bank_name text NOT NULL,
    account_number text NOT NULL CHECK (account_number ~ '^[0-9]{10}$'),
    account_name text NOT NULL
);

-- A row exists only while its withdrawal is pending. It copies the bank account,
-- so that a retry cannot pay an account that was saved later.
CREATE TABLE pending_payouts (
    id uuid PRIMARY KEY REFERENCES wallet_transactions,
    amount_kobo bigint NOT NULL CHECK (amount_kobo > 0),
    bank_code text NOT NULL,
    bank_name text NOT NULL,
    account_number text NOT NULL,
    account_name text NOT NULL,
    due_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON pending_payouts (due_at);

CREATE TABLE disputes (
    id uuid PRIMARY KEY,
    escrow_id uuid NOT NULL UNIQUE REFERENCES escrows,
    -- Null when an admin opened the dispute.
    raised_by uuid REFERENCES users,
    reason text NOT NULL,
    evidence_ids uuid[] NOT NULL,
    status text NOT NULL CHECK (status IN ('open', 'resolved')),
    resolution_kobo_to_client bigint CHECK (resolution_kobo_to_client >= 0),
    resolution_kobo_to_professional bigint CHECK (resolution_kobo_to_professional >= 0),
    resolution_note text,
    resolved_at timestamptz,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON disputes (status, created_at, id);

CREATE TABLE dispute_statements (
    id uuid PRIMARY KEY,
    dispute_id uuid NOT NULL REFERENCES disputes,
    author_id uuid NOT NULL REFERENCES users,
    side text NOT NULL CHECK (side IN ('client', 'professional')),
    text text NOT NULL,
    evidence_ids uuid[] NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON dispute_statements (dispute_id, created_at);

CREATE TABLE reviews (
    id uuid PRIMARY KEY,
    escrow_id uuid NOT NULL REFERENCES escrows,
    reviewer_id uuid NOT NULL REFERENCES users,
    reviewer_side text NOT NULL CHECK (reviewer_side IN ('client', 'professional')),
    subject_id uuid NOT NULL REFERENCES users,
    -- Null when the subject is the client.
    subject_kind text CHECK (subject_kind IN ('artisan', 'supplier')),
    stars integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
    text text NOT NULL,
    created_at timestamptz NOT NULL,
    CONSTRAINT reviews_one_per_side_key UNIQUE (escrow_id, reviewer_side)
);
CREATE INDEX ON reviews (subject_id, subject_kind, created_at, id);
