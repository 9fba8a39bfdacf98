-- An erased user keeps a row with empty personal data, because ledger rows refer to its id.
CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL,
    password_hash text NOT NULL,
    name text NOT NULL DEFAULT '',
    phone text NOT NULL DEFAULT '',
    roles text[] NOT NULL CHECK (roles <@ '{client,landlord,manager,artisan,supplier}'),
    withdrawals_blocked_until timestamptz,
    deletion_requested_at timestamptz,
    erased_at timestamptz,
    created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX users_email_key ON users (email) WHERE erased_at IS NULL;
CREATE INDEX ON users (deletion_requested_at) WHERE deletion_requested_at IS NOT NULL AND erased_at IS NULL;

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (expires_at);

CREATE TABLE signups (
    id uuid PRIMARY KEY,
    email text NOT NULL,
    password_hash text NOT NULL,
    roles text[] NOT NULL,
    code_hash text NOT NULL,
    code_expires_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON signups (email);

CREATE TABLE password_resets (
    email text PRIMARY KEY,
    code_hash text NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TABLE admins (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    name text NOT NULL,
    password_hash text NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE TABLE admin_sessions (
    id uuid PRIMARY KEY,
    admin_id uuid NOT NULL REFERENCES admins,
    expires_at timestamptz NOT NULL
);

CREATE TABLE audit_entries (
    id uuid PRIMARY KEY,
    admin_id uuid NOT NULL REFERENCES admins,
    action text NOT NULL,
    subject_id uuid NOT NULL,
    amount_kobo bigint,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON audit_entries (created_at, id);
CREATE INDEX ON audit_entries (subject_id);
CREATE TRIGGER audit_entries_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_entries
    FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();

CREATE TABLE media (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users,
    purpose text NOT NULL CHECK (purpose IN ('photo', 'id_document')),
    is_attached boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON media (owner_id);
CREATE INDEX ON media (created_at) WHERE NOT is_attached;

CREATE TABLE professional_profiles (
    user_id uuid NOT NULL REFERENCES users,
    kind text NOT NULL CHECK (kind IN ('artisan', 'supplier')),
    trades text[] NOT NULL,
    business_name text,
    lat float8 NOT NULL,
    lng float8 NOT NULL,
    area_name text NOT NULL,
    radius_km integer NOT NULL CHECK (radius_km BETWEEN 1 AND 50),
    area_changed_at timestamptz,
    verification text NOT NULL CHECK (verification IN ('pending', 'verified', 'rejected')),
    rejection_reason text,
    document_ids uuid[] NOT NULL,
    star_total integer NOT NULL DEFAULT 0,
    rating_count integer NOT NULL DEFAULT 0,
    completed_count integer NOT NULL DEFAULT 0,
    submitted_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, kind)
);
CREATE INDEX ON professional_profiles USING gin (trades) WHERE verification = 'verified';
CREATE INDEX ON professional_profiles (verification, submitted_at, user_id);

CREATE TABLE favourites (
    user_id uuid NOT NULL REFERENCES users,
    subject_id uuid NOT NULL,
    kind text NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, subject_id, kind),
    FOREIGN KEY (subject_id, kind) REFERENCES professional_profiles ON DELETE CASCADE
);
CREATE INDEX ON favourites (subject_id, kind);
