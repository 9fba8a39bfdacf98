CREATE EXTENSION IF NOT EXISTS btree_gist;
CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- Haversine distance. A single SQL expression, so the planner inlines it.
CREATE FUNCTION distance_km(lat1 float8, lng1 float8, lat2 float8, lng2 float8) RETURNS float8
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
    SELECT 2 * 6371.0088::float8 * asin(least(1, sqrt(
        sin(radians(lat2 - lat1) / 2) ^ 2
        + cos(radians(lat1)) * cos(radians(lat2)) * sin(radians(lng2 - lng1) / 2) ^ 2)))
$$;

-- The distance from a professional's base to work, whose point is first rounded to two decimals if is_rounded.
CREATE FUNCTION matching_distance_km(base_lat float8, base_lng float8, lat float8, lng float8, is_rounded boolean) RETURNS float8
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN CASE WHEN is_rounded THEN distance_km(base_lat, base_lng, floor(lat * 100 + 0.5) / 100, floor(lng * 100 + 0.5) / 100)
    ELSE distance_km(base_lat, base_lng, lat, lng) END;

CREATE FUNCTION reject_modification() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION 'table % is append-only', TG_TABLE_NAME;
END
$$;

CREATE TABLE attempt_counters (
    key_hash bytea PRIMARY KEY,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON attempt_counters (expires_at);

CREATE TABLE outgoing_emails (
    id uuid PRIMARY KEY,
    recipient text NOT NULL,
    subject text NOT NULL,
    body text NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    due_at timestamptz NOT NULL
);
CREATE INDEX ON outgoing_emails (due_at);
