CREATE TABLE jobs (
    id uuid PRIMARY KEY,
    requester_id uuid NOT NULL REFERENCES users,
    -- Who sees the job without property access: the requester of a job with no property,
    -- or the unit's tenant when the job was raised.
    occupant_id uuid REFERENCES users,
    property_id uuid REFERENCES properties,
    unit_id uuid REFERENCES units,
    address text NOT NULL,
    area_name text NOT NULL,
    lat float8 NOT NULL,
    lng float8 NOT NULL,
    category text NOT NULL,
    title text NOT NULL,
    description text NOT NULL,
    photo_ids uuid[] NOT NULL,
    urgency text NOT NULL CHECK (urgency IN ('low', 'normal', 'urgent')),
    status text NOT NULL CHECK (status IN ('awaiting_owner_approval', 'open', 'quoted', 'accepted',
        'in_progress', 'awaiting_confirmation', 'completed', 'rated', 'rejected', 'cancelled')),
    -- The number of sent quotes.
    quote_count integer NOT NULL DEFAULT 0 CHECK (quote_count BETWEEN 0 AND 10),
    -- Set from when the job opens until the nearest artisans have been notified.
    is_matching_due boolean NOT NULL DEFAULT false,
    -- These three are set together, when a quote is funded.
    accepted_quote_id uuid,
    artisan_id uuid REFERENCES users,
    escrow_id uuid,
    created_at timestamptz NOT NULL
);

-- A band is 11 km wide. The nearby feed reads the newest jobs of each band and trade that it covers,
-- so a small or rural service area does not read past the jobs of the whole country.
CREATE FUNCTION get_latitude_band(lat float8) RETURNS integer
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN floor(lat * 10);
CREATE INDEX jobs_open_index ON jobs (get_latitude_band(lat), category, created_at DESC, id DESC, lat, lng)
    INCLUDE (occupant_id, property_id) WHERE status IN ('open', 'quoted');
CREATE INDEX ON jobs (occupant_id, created_at, id) WHERE occupant_id IS NOT NULL;
CREATE INDEX ON jobs (property_id, created_at, id) WHERE property_id IS NOT NULL;
CREATE INDEX jobs_active_property_index ON jobs (property_id, created_at, id) WHERE property_id IS NOT NULL
    AND status IN ('awaiting_owner_approval', 'open', 'quoted', 'accepted', 'in_progress', 'awaiting_confirmation');
CREATE INDEX ON jobs (unit_id, created_at, id) WHERE unit_id IS NOT NULL;
CREATE INDEX ON jobs (requester_id);
CREATE INDEX ON jobs (artisan_id) WHERE status IN ('accepted', 'in_progress', 'awaiting_confirmation');
CREATE INDEX ON jobs (id) WHERE is_matching_due;

-- An invited artisan is matched to the job at any distance.
CREATE TABLE job_invitations (
    job_id uuid NOT NULL REFERENCES jobs,
    artisan_id uuid NOT NULL REFERENCES users,
    PRIMARY KEY (job_id, artisan_id)
);
CREATE INDEX ON job_invitations (artisan_id);

CREATE TABLE quotes (
    id uuid PRIMARY KEY,
    job_id uuid NOT NULL REFERENCES jobs,
    artisan_id uuid NOT NULL REFERENCES users,
    items jsonb NOT NULL,
    labour_kobo bigint NOT NULL,
    total_kobo bigint NOT NULL CHECK (total_kobo > 0),
    days integer NOT NULL,
    valid_until date NOT NULL,
    status text NOT NULL CHECK (status IN ('sent', 'accepted', 'declined', 'expired', 'withdrawn')),
    approved_by uuid REFERENCES users,
    rejection_reason text,
    supplier_quote_id uuid,
    supplier_id uuid REFERENCES users,
    pay_supplier boolean NOT NULL DEFAULT false CHECK (supplier_quote_id IS NOT NULL OR NOT pay_supplier),
    created_at timestamptz NOT NULL
);
CREATE INDEX ON quotes (job_id, artisan_id, created_at);
CREATE INDEX ON quotes (artisan_id, created_at, job_id);
CREATE INDEX ON quotes (valid_until) WHERE status = 'sent';
CREATE INDEX ON quotes (pay_supplier) WHERE status = 'sent' AND pay_supplier;
CREATE UNIQUE INDEX quotes_one_accepted_key ON quotes (job_id) WHERE status = 'accepted';
CREATE UNIQUE INDEX quotes_one_sent_key ON quotes (job_id, artisan_id) WHERE status = 'sent';
ALTER TABLE jobs ADD FOREIGN KEY (accepted_quote_id) REFERENCES quotes;

-- The timeline. A progress update is an event of kind 'progress'.
CREATE TABLE job_events (
    id uuid PRIMARY KEY,
    job_id uuid NOT NULL REFERENCES jobs,
    kind text NOT NULL,
    actor_id uuid REFERENCES users,
    note text,
    photo_id uuid REFERENCES media ON DELETE SET NULL,
    amount_kobo bigint,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON job_events (job_id, created_at);
CREATE INDEX ON job_events (photo_id) WHERE photo_id IS NOT NULL;

CREATE TABLE advances (
    id uuid PRIMARY KEY,
    job_id uuid NOT NULL REFERENCES jobs,
    amount_kobo bigint NOT NULL CHECK (amount_kobo > 0),
    status text NOT NULL CHECK (status IN ('requested', 'approved', 'paid', 'rejected')),
    rejection_reason text,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON advances (job_id);
CREATE INDEX ON advances (created_at, id) WHERE status = 'requested';
CREATE UNIQUE INDEX advances_one_open_key ON advances (job_id) WHERE status = 'requested';
