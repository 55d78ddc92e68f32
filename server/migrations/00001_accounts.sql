-- +goose Up
CREATE TABLE users (
    id              uuid PRIMARY KEY,
    role            text NOT NULL CHECK (role IN ('member', 'reviewer', 'moderator')),
    status          text NOT NULL CHECK (status IN ('active', 'suspended', 'deleted')),
    email           text,
    phone           text,
    email_hash      bytea,
    phone_hash      bytea,
    birth_date      date CHECK (birth_date IS NOT NULL OR role <> 'member'),
    locale          text NOT NULL,
    is_push_enabled boolean NOT NULL,
    suspended_at    timestamptz,
    suspended_until timestamptz,
    created_at      timestamptz NOT NULL,
    deleted_at      timestamptz
);
CREATE UNIQUE INDEX users_email ON users (email) WHERE email IS NOT NULL;
CREATE UNIQUE INDEX users_phone ON users (phone) WHERE phone IS NOT NULL;
CREATE INDEX users_email_hash ON users (email_hash) WHERE email_hash IS NOT NULL;
CREATE INDEX users_phone_hash ON users (phone_hash) WHERE phone_hash IS NOT NULL;
CREATE INDEX users_suspended ON users (suspended_at, id) WHERE suspended_at IS NOT NULL;
CREATE INDEX users_deleted ON users (deleted_at) WHERE deleted_at IS NOT NULL;

-- Apart from users, and with free space in each page, because these columns change constantly.
CREATE TABLE user_activities (
    user_id                 uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    last_active_at          timestamptz NOT NULL,
    delivered_message_count bigint NOT NULL
) WITH (fillfactor = 70);

CREATE TABLE sign_in_codes (
    identifier_hash bytea PRIMARY KEY,
    code_hash       bytea NOT NULL,
    attempt_count   integer NOT NULL,
    expires_at      timestamptz NOT NULL
);

CREATE TABLE sessions (
    id                   uuid PRIMARY KEY,
    user_id              uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    last_used_token_hash bytea,
    push_token           text,
    refreshed_at         timestamptz NOT NULL
);
CREATE INDEX sessions_user ON sessions (user_id);
CREATE INDEX sessions_push_token ON sessions (push_token) WHERE push_token IS NOT NULL;

CREATE TABLE refresh_tokens (
    hash        bytea PRIMARY KEY,
    parent_hash bytea,
    session_id  uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    created_at  timestamptz NOT NULL
);
CREATE INDEX refresh_tokens_session ON refresh_tokens (session_id);
CREATE INDEX refresh_tokens_created ON refresh_tokens (created_at);

CREATE TABLE carried_suspensions (
    identifier_hash bytea PRIMARY KEY,
    suspended_until timestamptz
);

CREATE TABLE quota_usages (
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name       text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX quota_usages_user ON quota_usages (user_id, name, created_at);

CREATE TABLE subscriptions (
    user_id            uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    plan               text NOT NULL CHECK (plan IN ('free', 'plus')),
    status             text NOT NULL CHECK (status IN ('active', 'past_due', 'cancelled')),
    provider_sub_id    text NOT NULL UNIQUE,
    receipt            text NOT NULL,
    current_period_end timestamptz NOT NULL,
    ends_at            timestamptz NOT NULL,
    verified_at        timestamptz NOT NULL,
    last_warning       text NOT NULL
);
CREATE INDEX subscriptions_verified ON subscriptions (verified_at);

CREATE TABLE daily_job_runs (
    run_date date PRIMARY KEY
);

-- +goose Down
DROP TABLE daily_job_runs, subscriptions, quota_usages, carried_suspensions, refresh_tokens, sessions,
    sign_in_codes, user_activities, users;
