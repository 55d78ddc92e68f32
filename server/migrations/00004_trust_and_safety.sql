-- +goose Up
CREATE TABLE gesture_challenges (
    user_id    uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    gesture    text NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TABLE verifications (
    id             uuid PRIMARY KEY,
    case_number    integer GENERATED ALWAYS AS IDENTITY (START WITH 1001),
    user_id        uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    gesture        text NOT NULL,
    image_key      text,
    attempt_number integer NOT NULL,
    photo_ids      jsonb NOT NULL,
    state          text NOT NULL CHECK (state IN ('submitted', 'approved', 'rejected', 'expired')),
    reason         text,
    reviewer_id    uuid,
    created_at     timestamptz NOT NULL,
    reviewed_at    timestamptz
);
CREATE INDEX verifications_user ON verifications (user_id, case_number);
CREATE INDEX verifications_queue ON verifications (created_at, id) WHERE state = 'submitted';

CREATE TABLE reports (
    id                      uuid PRIMARY KEY,
    case_number             integer GENERATED ALWAYS AS IDENTITY (START WITH 1001),
    reporter_id             uuid REFERENCES users ON DELETE SET NULL,
    target_id               uuid REFERENCES users ON DELETE SET NULL,
    reason                  text NOT NULL,
    is_urgent               boolean NOT NULL,
    note                    text NOT NULL,
    evidence                jsonb,
    includes_private_photos boolean NOT NULL,
    state                   text NOT NULL CHECK (state IN ('open', 'dismissed', 'actioned')),
    has_removed_photo       boolean NOT NULL,
    created_at              timestamptz NOT NULL,
    decided_at              timestamptz
);
CREATE INDEX reports_reporter ON reports (reporter_id);
CREATE INDEX reports_target ON reports (target_id);
CREATE INDEX reports_queue ON reports (created_at) WHERE state = 'open';

-- Without foreign keys, because the log outlives the staff account and the item.
CREATE TABLE staff_log_entries (
    staff_id   uuid NOT NULL,
    action     text NOT NULL,
    item_id    uuid NOT NULL,
    detail     text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX staff_log_by_time ON staff_log_entries (created_at);
CREATE INDEX staff_log_by_staff ON staff_log_entries (staff_id, action, created_at);

-- +goose Down
DROP TABLE staff_log_entries, reports, verifications, gesture_challenges;
