-- The bank-transfer gateway's own records, which a card gateway would keep on its side.
CREATE TABLE bank_charges (
    reference text PRIMARY KEY,
    -- The reference without its prefix, and with look-alike characters made equal.
    match_key text NOT NULL,
    amount_kobo bigint NOT NULL CHECK (amount_kobo > 0)
);
CREATE INDEX ON bank_charges (match_key);

CREATE TABLE bank_credits (
    id uuid PRIMARY KEY,
    bank_transaction_id text NOT NULL,
    -- A narration often names the payer, so it is kept only until the credit is decided.
    narration text NOT NULL,
    reference text REFERENCES bank_charges,
    amount_kobo bigint NOT NULL CHECK (amount_kobo > 0),
    status text NOT NULL CHECK (status IN ('matched', 'unmatched', 'voided')),
    recorded_by_id uuid NOT NULL REFERENCES admins,
    decided_by_id uuid REFERENCES admins,
    -- True from the match until the checkout has been told of it.
    is_sync_due boolean NOT NULL,
    created_at timestamptz NOT NULL,
    CHECK (status <> 'matched' OR (reference IS NOT NULL AND decided_by_id IS DISTINCT FROM recorded_by_id))
);
CREATE UNIQUE INDEX bank_credits_transaction_key ON bank_credits (bank_transaction_id) WHERE status <> 'voided';
CREATE INDEX ON bank_credits (reference);
CREATE INDEX ON bank_credits (created_at, id);
CREATE INDEX ON bank_credits (status, created_at, id);
CREATE INDEX ON bank_credits (id) WHERE is_sync_due;

CREATE TABLE bank_payouts (
    -- The id of the withdrawal.
    id uuid PRIMARY KEY,
    amount_kobo bigint NOT NULL CHECK (amount_kobo > 0),
    bank_code text NOT NULL,
    bank_name text NOT NULL,
    -- A decided payout keeps the last four digits and no name.
    account_number text NOT NULL,
    account_name text NOT NULL,
    status text NOT NULL CHECK (status IN ('pending', 'paid', 'failed')),
    -- The one admin who may send it.
    claimed_by_id uuid REFERENCES admins,
    claimed_at timestamptz CHECK ((claimed_at IS NULL) = (claimed_by_id IS NULL)),
    bank_transaction_id text,
    failure_reason text,
    -- True from the decision until the wallet has been told of it.
    is_sync_due boolean NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON bank_payouts (status, created_at, id);
CREATE INDEX ON bank_payouts (id) WHERE is_sync_due;

CREATE TABLE ledger_audits (
    id uuid PRIMARY KEY,
    problems text[] NOT NULL,
    finished_at timestamptz NOT NULL
);

-- Most accounts are settled escrows, which the dashboard's totals need not read.
CREATE INDEX ledger_accounts_funded_index ON ledger_accounts (kind) INCLUDE (balance_kobo) WHERE balance_kobo > 0;

-- A bank statement spells Adébáyọ̀ as ADEBAYO. unaccent itself is not immutable, so no index can use it.
CREATE EXTENSION IF NOT EXISTS unaccent SCHEMA public;
CREATE FUNCTION remove_accents(input text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$ SELECT public.unaccent('public.unaccent', input) $$;

CREATE INDEX users_search_index ON users USING gin (remove_accents(name || ' ' || email || ' ' || phone) gin_trgm_ops);
CREATE INDEX suppliers_search_index ON professional_profiles USING gin (business_name gin_trgm_ops);
CREATE INDEX jobs_search_index ON jobs USING gin (title gin_trgm_ops);
CREATE INDEX orders_search_index ON escrows USING gin (title gin_trgm_ops) WHERE ref_type = 'order';
