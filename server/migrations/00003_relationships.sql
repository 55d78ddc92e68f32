-- +goose Up
CREATE TABLE likes (
    id         uuid PRIMARY KEY,
    from_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    to_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    passed     boolean NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (from_id, to_id)
);
-- Throughout this file, an index that lacks one of a pair's two ids is partial. Otherwise PostgreSQL can
-- choose it to look up the pair, and read all of a popular member's rows.
CREATE INDEX likes_recipient ON likes (to_id, from_id);
CREATE INDEX likes_received ON likes (to_id, created_at, id) INCLUDE (from_id, passed) WHERE NOT passed;

CREATE TABLE matches (
    id             uuid PRIMARY KEY,
    user_a         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    user_b         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    first_mover_id uuid,
    created_at     timestamptz NOT NULL,
    unmatched_at   timestamptz,
    UNIQUE (user_a, user_b),
    CHECK (user_a < user_b)
);
CREATE INDEX matches_user_b ON matches (user_b, user_a);

-- No index covers a column that a message changes, so each update stays within its page.
CREATE TABLE conversations (
    id                   uuid PRIMARY KEY,
    match_id             uuid UNIQUE REFERENCES matches ON DELETE CASCADE,
    a_user_id            uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    b_user_id            uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    a_last_sent_sequence integer NOT NULL,
    b_last_sent_sequence integer NOT NULL,
    a_last_read_sequence integer NOT NULL,
    b_last_read_sequence integer NOT NULL,
    a_final_name         text,
    b_final_name         text,
    message_count        integer NOT NULL,
    is_withheld          boolean NOT NULL,
    created_at           timestamptz NOT NULL,
    last_activity_at     timestamptz NOT NULL,
    ended_at             timestamptz,
    UNIQUE (a_user_id, b_user_id),
    CHECK (a_user_id < b_user_id)
) WITH (fillfactor = 80);
CREATE INDEX conversations_b_user ON conversations (b_user_id, a_user_id);

CREATE TABLE messages (
    conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
    sequence        integer NOT NULL,
    id              uuid NOT NULL,
    sender_id       uuid NOT NULL,
    client_id       text NOT NULL,
    body            text NOT NULL,
    sent_at         timestamptz NOT NULL,
    read_at         timestamptz,
    PRIMARY KEY (conversation_id, sequence),
    UNIQUE (sender_id, client_id)
);

CREATE TABLE message_requests (
    id         uuid PRIMARY KEY,
    from_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    to_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    client_id  text NOT NULL,
    first_text text NOT NULL,
    state      text NOT NULL CHECK (state IN ('pending', 'accepted', 'declined')),
    created_at timestamptz NOT NULL,
    UNIQUE (from_id, to_id)
);
CREATE INDEX message_requests_recipient ON message_requests (to_id, from_id);
CREATE INDEX message_requests_pending ON message_requests (to_id, created_at, id) WHERE state = 'pending';

CREATE TABLE photo_accesses (
    owner_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    viewer_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    state        text NOT NULL CHECK (state IN ('pending', 'granted', 'denied', 'revoked')),
    source       text NOT NULL CHECK (source IN ('request', 'auto')),
    is_requested boolean NOT NULL,
    was_granted  boolean NOT NULL,
    was_denied   boolean NOT NULL DEFAULT false,
    updated_at   timestamptz NOT NULL,
    PRIMARY KEY (owner_id, viewer_id)
);
CREATE INDEX photo_accesses_viewer ON photo_accesses (viewer_id, owner_id);

CREATE TABLE blocks (
    id           uuid PRIMARY KEY,
    blocker_id   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    blocked_id   uuid REFERENCES users ON DELETE SET NULL,
    display_name text,
    created_at   timestamptz NOT NULL,
    UNIQUE (blocker_id, blocked_id)
);
CREATE INDEX blocks_blocked ON blocks (blocked_id, blocker_id);

-- The identifiers of a blocked account that was deleted. The block applies to whoever holds one.
CREATE TABLE carried_blocks (
    blocker_id      uuid NOT NULL,
    identifier_hash bytea NOT NULL,
    block_id        uuid NOT NULL REFERENCES blocks ON DELETE CASCADE,
    PRIMARY KEY (blocker_id, identifier_hash, block_id)
);
CREATE INDEX carried_blocks_block ON carried_blocks (block_id);

-- +goose Down
DROP TABLE carried_blocks, blocks, photo_accesses, message_requests, messages, conversations, matches, likes;
