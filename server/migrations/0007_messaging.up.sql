CREATE TABLE notifications (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    kind text NOT NULL,
    title text NOT NULL,
    body text NOT NULL,
    link text NOT NULL,
    -- When set, the notification is shown only while the user has access to this property.
    property_id uuid REFERENCES properties,
    -- The outbox: when set, the notification has yet to go through the push sender.
    push_due_at timestamptz,
    is_read boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON notifications (user_id, created_at, id);
CREATE INDEX ON notifications (created_at);
CREATE INDEX ON notifications (push_due_at) WHERE push_due_at IS NOT NULL;
CREATE INDEX ON notifications (user_id) WHERE NOT is_read;

-- A thread's id is its escrow's. The user and property ids are copied from the escrow and its job,
-- so that a membership check reads one row. Only the job's occupant can change afterwards.
CREATE TABLE threads (
    id uuid PRIMARY KEY REFERENCES escrows,
    professional_id uuid NOT NULL REFERENCES users,
    payer_id uuid NOT NULL REFERENCES users,
    -- Set for an order.
    buyer_id uuid REFERENCES users,
    -- These three come from the job, or from the job that funds the order.
    requester_id uuid REFERENCES users,
    occupant_id uuid REFERENCES users,
    property_id uuid REFERENCES properties,
    last_sequence_number bigint NOT NULL DEFAULT 0,
    updated_at timestamptz NOT NULL
);
CREATE INDEX ON threads (professional_id);
CREATE INDEX ON threads (buyer_id) WHERE buyer_id IS NOT NULL;
CREATE INDEX ON threads (occupant_id) WHERE occupant_id IS NOT NULL;
CREATE INDEX ON threads (property_id) WHERE property_id IS NOT NULL;

-- The one definition of who may read and write a thread. A user with two parts has two rows.
CREATE VIEW thread_members AS
    SELECT id AS thread_id, professional_id AS user_id, last_sequence_number, updated_at FROM threads
UNION ALL
    SELECT id, buyer_id, last_sequence_number, updated_at FROM threads WHERE buyer_id IS NOT NULL
UNION ALL
    -- An occupant who raised the job always keeps it. Another loses it if their lease's dates change.
    SELECT id, occupant_id, last_sequence_number, updated_at
    FROM threads
    WHERE occupant_id = requester_id OR (occupant_id = payer_id AND occupant_id =
        (SELECT jobs.occupant_id FROM escrows JOIN jobs ON jobs.id = escrows.job_id WHERE escrows.id = threads.id))
UNION ALL
    SELECT id, user_id, last_sequence_number, updated_at
    FROM threads
    JOIN property_access USING (property_id)
    WHERE threads.property_id IS NOT NULL AND (is_approver OR user_id = requester_id);

CREATE TABLE messages (
    id uuid PRIMARY KEY,
    thread_id uuid NOT NULL REFERENCES threads,
    sequence_number bigint NOT NULL CHECK (sequence_number > 0),
    sender_id uuid NOT NULL REFERENCES users,
    body text NOT NULL,
    image_id uuid REFERENCES media ON DELETE SET NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (thread_id, sequence_number)
);
CREATE INDEX ON messages (sender_id);
CREATE INDEX ON messages (image_id) WHERE image_id IS NOT NULL;

-- How far each user has read a thread.
CREATE TABLE thread_reads (
    user_id uuid NOT NULL REFERENCES users,
    thread_id uuid NOT NULL REFERENCES threads,
    sequence_number bigint NOT NULL,
    PRIMARY KEY (user_id, thread_id)
);
