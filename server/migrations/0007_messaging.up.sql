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
CREATE INDEX ON notifications (push_due_at) WHERE push_due_at IS NOT NULL;
