-- Sorts "Flat 2" before "Flat 10".
CREATE COLLATION natural_order (provider = icu, locale = 'en-u-kn');

CREATE TABLE orgs (
    id uuid PRIMARY KEY,
    -- Empty until the owner chooses one. Read it through named_orgs.
    name text NOT NULL,
    owner_user_id uuid NOT NULL UNIQUE REFERENCES users,
    archived_at timestamptz,
    created_at timestamptz NOT NULL
);

-- An unnamed org goes by its owner's name, of which no table keeps a copy.
CREATE VIEW named_orgs AS
    SELECT id, owner_user_id,
        coalesce(nullif(name, ''), (SELECT nullif(name, '') FROM users WHERE id = owner_user_id), 'Property manager') AS name
    FROM orgs;

CREATE TABLE org_members (
    org_id uuid NOT NULL REFERENCES orgs,
    user_id uuid NOT NULL REFERENCES users,
    role text NOT NULL CHECK (role IN ('manager', 'member')),
    created_at timestamptz NOT NULL,
    PRIMARY KEY (org_id, user_id)
);
CREATE INDEX ON org_members (user_id);

CREATE TABLE properties (
    id uuid PRIMARY KEY,
    owner_user_id uuid REFERENCES users,
    offplatform_owner_name text,
    manager_org_id uuid REFERENCES orgs,
    name text,
    address text NOT NULL,
    name_or_address text COLLATE natural_order GENERATED ALWAYS AS (coalesce(name, address)) STORED,
    area_name text NOT NULL,
    lat float8 NOT NULL,
    lng float8 NOT NULL,
    spending_limit_kobo bigint CHECK (spending_limit_kobo >= 0),
    archived_at timestamptz,
    created_at timestamptz NOT NULL,
    CHECK ((owner_user_id IS NULL) <> (offplatform_owner_name IS NULL)),
    CHECK (owner_user_id IS NOT NULL OR manager_org_id IS NOT NULL)
);
CREATE INDEX ON properties (owner_user_id, id);
CREATE INDEX ON properties (manager_org_id, id);

CREATE TABLE property_assignments (
    org_id uuid NOT NULL,
    user_id uuid NOT NULL,
    property_id uuid NOT NULL REFERENCES properties,
    PRIMARY KEY (user_id, property_id),
    FOREIGN KEY (org_id, user_id) REFERENCES org_members ON DELETE CASCADE
);
CREATE INDEX ON property_assignments (property_id);

-- The one definition of who may see a property. A user has at most one row a property.
CREATE VIEW property_access AS
    SELECT owner_user_id AS user_id, id AS property_id, 'owner' AS role, true AS is_approver
    FROM properties
    WHERE owner_user_id IS NOT NULL
UNION ALL
    SELECT orgs.owner_user_id, properties.id, 'org_owner', true
    FROM properties
    JOIN orgs ON orgs.id = properties.manager_org_id
    -- Without IS NOT NULL the planner assumes that the orgs manage every property between them.
    WHERE manager_org_id IS NOT NULL AND orgs.owner_user_id IS DISTINCT FROM properties.owner_user_id
UNION ALL
    SELECT user_id, property_id, org_members.role, org_members.role = 'manager'
    FROM property_assignments
    JOIN org_members USING (org_id, user_id)
    JOIN properties ON properties.id = property_id AND properties.manager_org_id = org_id
    WHERE user_id IS DISTINCT FROM properties.owner_user_id;

-- Selects one row of property_access. A statement that names the view opens all its tables even
-- for a job with no property, and STRICT skips this function for one.
CREATE FUNCTION find_property_access(target_user_id uuid, target_property_id uuid) RETURNS SETOF property_access
LANGUAGE plpgsql STABLE STRICT ROWS 1 AS $$
BEGIN
    RETURN QUERY SELECT * FROM property_access WHERE user_id = target_user_id AND property_id = target_property_id LIMIT 1;
END
$$;

CREATE TABLE units (
    id uuid PRIMARY KEY,
    property_id uuid NOT NULL REFERENCES properties,
    label text NOT NULL,
    archived_at timestamptz,
    created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX units_label_key ON units (property_id, lower(label));
CREATE INDEX ON units (property_id, label COLLATE natural_order, id) WHERE archived_at IS NULL;

-- The rent schedule is defined by the functions in this file only, because lists filter and sort by it.
CREATE FUNCTION get_months_per_period(rent_cycle text) RETURNS integer
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN CASE rent_cycle WHEN 'yearly' THEN 12 ELSE 1 END;

-- Adding months clamps to the month's end: 31 January is followed by 28 February and 31 March.
CREATE FUNCTION add_rent_periods(start_date date, rent_cycle text, period_count integer) RETURNS date
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN (start_date + make_interval(months => period_count * get_months_per_period(rent_cycle)))::date;

-- Counts the due dates up to as_of. The last day of a lease starts no new period, so a lease from
-- 1 March to 1 March owes one year. Calls are schema-qualified because a restore empties search_path.
CREATE FUNCTION count_rent_periods(start_date date, end_date date, rent_cycle text, as_of date) RETURNS integer
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE COST 10 AS $$
DECLARE
    last_date date := least(as_of, greatest(start_date, end_date - 1));
    month_count integer := 12 * (date_part('year', last_date) - date_part('year', start_date))
        + date_part('month', last_date) - date_part('month', start_date);
    period_index integer := greatest(month_count, 0) / public.get_months_per_period(rent_cycle);
BEGIN
    RETURN period_index + (public.add_rent_periods(start_date, rent_cycle, period_index) <= last_date)::integer;
END
$$;

-- Returns NULL when the lease has no period of that zero-based index.
CREATE FUNCTION find_rent_due_date(start_date date, end_date date, rent_cycle text, period_index bigint) RETURNS date
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE COST 10 AS $$
BEGIN
    RETURN CASE WHEN period_index < public.count_rent_periods(start_date, end_date, rent_cycle, end_date)
        THEN public.add_rent_periods(start_date, rent_cycle, period_index::integer) END;
END
$$;

CREATE FUNCTION find_next_rent_due_date(start_date date, end_date date, rent_cycle text, after_date date) RETURNS date
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN find_rent_due_date(start_date, end_date, rent_cycle, count_rent_periods(start_date, end_date, rent_cycle, after_date));

CREATE TABLE leases (
    id uuid PRIMARY KEY,
    unit_id uuid NOT NULL REFERENCES units,
    property_id uuid NOT NULL REFERENCES properties,
    tenant_user_id uuid REFERENCES users,
    invite_email text NOT NULL,
    offplatform_tenant_name text NOT NULL DEFAULT '' CHECK (offplatform_tenant_name = '' OR tenant_user_id IS NULL),
    rent_kobo bigint NOT NULL CHECK (rent_kobo > 0),
    rent_cycle text NOT NULL CHECK (rent_cycle IN ('monthly', 'yearly')),
    start_date date NOT NULL,
    end_date date NOT NULL CHECK (end_date >= start_date),
    status text NOT NULL CHECK (status IN ('invited', 'active', 'ended')),
    is_cancelled boolean NOT NULL DEFAULT false CHECK (status = 'ended' OR NOT is_cancelled),
    -- Whether a later lease that is not cancelled exists on the unit.
    has_successor boolean NOT NULL DEFAULT false,
    -- The sum of the rent payments that are not voided.
    paid_kobo bigint NOT NULL DEFAULT 0 CHECK (paid_kobo >= 0),
    -- The first due date that paid_kobo does not cover. From that day the lease is in arrears.
    unpaid_from date GENERATED ALWAYS AS (
        CASE WHEN NOT is_cancelled THEN find_rent_due_date(start_date, end_date, rent_cycle, paid_kobo / rent_kobo) END) STORED,
    rent_reminded_through date NOT NULL,
    rent_reminder_date date GENERATED ALWAYS AS (
        find_next_rent_due_date(start_date, end_date, rent_cycle, rent_reminded_through)) STORED,
    is_expiry_reminded boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    CHECK (status <> 'active' OR tenant_user_id IS NOT NULL),
    CONSTRAINT leases_no_overlap EXCLUDE USING gist
        (unit_id WITH =, daterange(start_date, end_date, '[]') WITH &&) WHERE (status <> 'ended')
);
CREATE INDEX ON leases (unit_id, start_date);
CREATE INDEX ON leases (property_id, unpaid_from);
CREATE INDEX ON leases (property_id, end_date) WHERE status <> 'ended';
CREATE INDEX ON leases (tenant_user_id);
CREATE INDEX ON leases (invite_email);
CREATE INDEX ON leases (end_date) WHERE status <> 'ended';
CREATE INDEX ON leases (end_date) WHERE status <> 'ended' AND NOT has_successor AND NOT is_expiry_reminded;
CREATE INDEX ON leases (rent_reminder_date) WHERE rent_reminder_date IS NOT NULL;

CREATE FUNCTION calculate_rent_due(lease leases, as_of date) RETURNS bigint
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN CASE WHEN lease.is_cancelled THEN 0
    ELSE lease.rent_kobo * count_rent_periods(lease.start_date, lease.end_date, lease.rent_cycle, as_of) END;

CREATE FUNCTION calculate_arrears(lease leases, today date) RETURNS bigint
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN CASE WHEN lease.unpaid_from <= today THEN calculate_rent_due(lease, today) - lease.paid_kobo ELSE 0 END;

CREATE FUNCTION is_lease_current(lease leases, today date) RETURNS boolean
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN lease.status <> 'ended' AND today BETWEEN lease.start_date AND lease.end_date;

CREATE FUNCTION is_lease_expiring(lease leases, today date) RETURNS boolean
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN lease.status <> 'ended' AND NOT lease.has_successor AND lease.end_date BETWEEN today AND today + 60;

CREATE TABLE rent_payments (
    id uuid PRIMARY KEY,
    lease_id uuid NOT NULL REFERENCES leases,
    receipt_number bigint GENERATED ALWAYS AS IDENTITY,
    amount_kobo bigint NOT NULL CHECK (amount_kobo > 0),
    paid_on date NOT NULL,
    note text NOT NULL,
    recorded_by uuid NOT NULL REFERENCES users,
    voided_at timestamptz,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON rent_payments (lease_id, paid_on);

CREATE TABLE invitations (
    id uuid PRIMARY KEY,
    kind text NOT NULL CHECK (kind IN ('tenant', 'team_member', 'manager', 'owner')),
    status text NOT NULL CHECK (status IN ('pending', 'accepted', 'declined', 'revoked')),
    -- A declined invitation stays open, so that its sender sees the answer and can resend or revoke it.
    is_open boolean GENERATED ALWAYS AS (status IN ('pending', 'declined')) STORED,
    email text NOT NULL,
    inviter_id uuid NOT NULL REFERENCES users,
    -- Exactly one for a tenant or an owner.
    property_ids uuid[] NOT NULL,
    lease_id uuid REFERENCES leases CHECK ((lease_id IS NOT NULL) = (kind = 'tenant')),
    org_id uuid REFERENCES orgs CHECK ((org_id IS NOT NULL) = (kind = 'team_member')),
    role text CHECK (role IN ('manager', 'member')),
    created_at timestamptz NOT NULL
);
CREATE INDEX ON invitations (email, created_at, id);
CREATE INDEX ON invitations (inviter_id, kind, created_at);
CREATE UNIQUE INDEX ON invitations (lease_id) WHERE is_open;
CREATE INDEX ON invitations USING gin (property_ids) WHERE is_open AND lease_id IS NULL;
