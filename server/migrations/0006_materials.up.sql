-- A deleted item keeps its row, because the quotes already sent still draw on its stock.
CREATE TABLE catalog_items (
    id uuid PRIMARY KEY,
    supplier_id uuid NOT NULL REFERENCES users,
    name text NOT NULL,
    unit text NOT NULL,
    price_kobo bigint NOT NULL CHECK (price_kobo > 0),
    -- Excludes what checkouts and orders have reserved.
    stock integer NOT NULL CHECK (stock >= 0),
    photo_id uuid REFERENCES media ON DELETE SET NULL,
    is_deleted boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX catalog_items_name_key ON catalog_items (supplier_id, lower(name), lower(unit)) WHERE NOT is_deleted;
CREATE INDEX ON catalog_items (supplier_id, lower(name), id);
CREATE INDEX ON catalog_items USING gist (supplier_id, name gist_trgm_ops) WHERE NOT is_deleted;
CREATE INDEX ON catalog_items (photo_id) WHERE photo_id IS NOT NULL;

CREATE TABLE material_requests (
    id uuid PRIMARY KEY,
    buyer_id uuid NOT NULL REFERENCES users,
    job_id uuid REFERENCES jobs,
    -- The job's property.
    property_id uuid REFERENCES properties,
    title text NOT NULL,
    items jsonb NOT NULL,
    -- The address and point are the job's, and are shown only to a buyer who may see the job's.
    is_delivered_to_job boolean NOT NULL,
    address text NOT NULL,
    area_name text NOT NULL,
    lat float8 NOT NULL,
    lng float8 NOT NULL,
    status text NOT NULL CHECK (status IN ('open', 'quoted', 'ordered', 'cancelled')),
    -- The number of sent quotes.
    quote_count integer NOT NULL DEFAULT 0 CHECK (quote_count BETWEEN 0 AND 10),
    -- The funded order.
    order_id uuid,
    are_suppliers_notified boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    CHECK (job_id IS NOT NULL OR NOT is_delivered_to_job),
    CHECK ((status = 'ordered') = (order_id IS NOT NULL))
);
CREATE INDEX material_requests_open_index ON material_requests (created_at DESC, id DESC, lat, lng)
    WHERE status IN ('open', 'quoted');
CREATE INDEX ON material_requests (buyer_id, created_at, id);
CREATE INDEX ON material_requests (job_id) WHERE job_id IS NOT NULL;
CREATE INDEX ON material_requests (created_at) WHERE NOT are_suppliers_notified;

CREATE TABLE supplier_invitations (
    request_id uuid NOT NULL REFERENCES material_requests,
    supplier_id uuid NOT NULL REFERENCES users,
    PRIMARY KEY (request_id, supplier_id)
);
CREATE INDEX ON supplier_invitations (supplier_id);

CREATE TABLE supplier_quotes (
    id uuid PRIMARY KEY,
    request_id uuid NOT NULL REFERENCES material_requests,
    supplier_id uuid NOT NULL REFERENCES users,
    -- Each line has its own copy of the catalogue item's name, unit and price.
    items jsonb NOT NULL,
    is_complete boolean NOT NULL,
    delivery_kobo bigint NOT NULL CHECK (delivery_kobo >= 0),
    delivery_days integer NOT NULL,
    total_kobo bigint NOT NULL CHECK (total_kobo >= 0),
    valid_until date NOT NULL,
    status text NOT NULL CHECK (status IN ('sent', 'accepted', 'declined', 'expired', 'withdrawn')),
    created_at timestamptz NOT NULL
);
CREATE INDEX ON supplier_quotes (request_id, supplier_id, created_at);
CREATE INDEX ON supplier_quotes (supplier_id, created_at, id);
CREATE INDEX ON supplier_quotes (valid_until) WHERE status = 'sent';
CREATE UNIQUE INDEX supplier_quotes_one_sent_key ON supplier_quotes (supplier_id, request_id) WHERE status = 'sent';

CREATE TABLE orders (
    id uuid PRIMARY KEY,
    request_id uuid NOT NULL REFERENCES material_requests,
    supplier_quote_id uuid NOT NULL REFERENCES supplier_quotes,
    escrow_id uuid NOT NULL UNIQUE REFERENCES escrows,
    -- The job whose payment funds this order, and that job's property.
    job_id uuid REFERENCES jobs,
    property_id uuid REFERENCES properties,
    -- The payer. On an order with job_id, the request's buyer is the artisan instead.
    buyer_id uuid NOT NULL REFERENCES users,
    supplier_id uuid NOT NULL REFERENCES users,
    status text NOT NULL CHECK (status IN
        ('pending_payment', 'paid', 'dispatched', 'delivered', 'received', 'disputed', 'expired', 'cancelled')),
    delivery_photo_id uuid REFERENCES media ON DELETE SET NULL,
    cancellation_reason text,
    dispatched_at timestamptz,
    delivered_at timestamptz,
    created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX orders_one_per_request_key ON orders (request_id) WHERE status <> 'expired';
CREATE INDEX ON orders (buyer_id, created_at, id);
CREATE INDEX ON orders (supplier_id, created_at, id);
CREATE INDEX ON orders (supplier_id, created_at, id) WHERE status IN ('pending_payment', 'paid', 'dispatched', 'delivered', 'disputed');
CREATE INDEX ON orders (job_id) WHERE job_id IS NOT NULL;
CREATE INDEX ON orders (property_id) WHERE property_id IS NOT NULL;
CREATE INDEX ON orders (delivery_photo_id) WHERE delivery_photo_id IS NOT NULL;
ALTER TABLE material_requests ADD FOREIGN KEY (order_id) REFERENCES orders;
