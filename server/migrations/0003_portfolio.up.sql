CREATE TABLE orgs (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    owner_user_id uuid NOT NULL UNIQUE REFERENCES users,
    archived_at timestamptz,
    created_at timestamptz NOT NULL
);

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
    WHERE orgs.owner_user_id IS DISTINCT FROM properties.owner_user_id
UNION ALL
    SELECT user_id, property_id, org_members.role, org_members.role = 'manager'
    FROM property_assignments
    JOIN org_members USING (org_id, user_id)
    JOIN properties ON properties.id = property_id AND properties.manager_org_id = org_id
    WHERE user_id IS DISTINCT FROM properties.owner_user_id;

CREATE TABLE units (
    id uuid PRIMARY KEY,
    property_id uuid NOT NULL REFERENCES properties,
    label text NOT NULL,
    archived_at timestamptz,
    created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX units_label_key ON units (property_id, lower(label));

CREATE TABLE leases (
    id uuid PRIMARY KEY,
    unit_id uuid NOT NULL REFERENCES units,
    property_id uuid NOT NULL REFERENCES properties,
    tenant_user_id uuid REFERENCES users,
    invite_email text NOT NULL,
    rent_kobo bigint NOT NULL CHECK (rent_kobo > 0),
    rent_cycle text NOT NULL CHECK (rent_cycle IN ('monthly', 'yearly')),
    start_date date NOT NULL,
    end_date date NOT NULL CHECK (end_date >= start_date),
    status text NOT NULL CHECK (status IN ('invited', 'active', 'ended')),
    created_at timestamptz NOT NULL,
    CONSTRAINT leases_no_overlap EXCLUDE USING gist
        (unit_id WITH =, daterange(start_date, end_date, '[]') WITH &&) WHERE (status <> 'ended')
);
CREATE INDEX ON leases (unit_id, start_date);
CREATE INDEX ON leases (property_id);
CREATE INDEX ON leases (tenant_user_id);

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
