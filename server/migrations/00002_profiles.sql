-- +goose Up
CREATE TABLE profiles (
    user_id            uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    activity_rank      bigint NOT NULL,
    birth_date         date NOT NULL,
    is_published       boolean NOT NULL,
    verified           boolean NOT NULL,
    gender             text NOT NULL,
    interested_in      text[] NOT NULL,
    display_name       text NOT NULL,
    country            text NOT NULL,
    city               text NOT NULL,
    city_id            integer,
    city_latitude      double precision,
    city_longitude     double precision,
    latitude           double precision,
    longitude          double precision,
    grid_cell          integer,
    position_x         double precision,
    position_y         double precision,
    position_z         double precision,
    intent             text NOT NULL,
    languages          text[] NOT NULL,
    heritage_regions   text[] NOT NULL,
    religion           text,
    diet               text,
    marriage_timeline  text,
    family_involvement text,
    tamil_fluency      text,
    relocation         text,
    marital_status     text,
    children           text,
    education          text,
    occupation         text,
    height_cm          integer,
    family_values      text NOT NULL,
    about              text NOT NULL,
    prompts            jsonb NOT NULL
);

-- Discover reads candidates from these two indexes alone, in activity order.
CREATE INDEX profiles_by_activity ON profiles (gender, activity_rank, user_id)
    INCLUDE (birth_date, verified, interested_in, country, city_id, intent, languages, heritage_regions,
        religion, diet, marriage_timeline, family_involvement, tamil_fluency, relocation)
    WHERE is_published;
CREATE INDEX profiles_by_cell ON profiles (grid_cell, gender, activity_rank, user_id)
    INCLUDE (position_x, position_y, position_z, birth_date, verified, interested_in, country, city_id, intent,
        languages, heritage_regions, religion, diet, marriage_timeline, family_involvement, tamil_fluency, relocation)
    WHERE is_published;

-- For filters so rare that a scan in activity order would read most of the table.
CREATE INDEX profiles_by_age ON profiles (gender, birth_date, intent, verified, country) WHERE is_published;
CREATE INDEX profiles_by_city ON profiles (city_id, gender) WHERE is_published;
CREATE INDEX profiles_by_country ON profiles (country, gender) WHERE is_published;
CREATE INDEX profiles_by_details ON profiles (gender, religion, diet, tamil_fluency, relocation) WHERE is_published;
CREATE INDEX profiles_by_arrays ON profiles USING gin (languages, heritage_regions, interested_in) WHERE is_published;

CREATE TABLE photos (
    id          uuid PRIMARY KEY,
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    client_id   text NOT NULL,
    storage_key text NOT NULL,
    blur_key    text NOT NULL,
    visibility  text NOT NULL CHECK (visibility IN ('public', 'blurred_until_match', 'private_approval')),
    sort_order  integer NOT NULL CHECK (sort_order BETWEEN 0 AND 5),
    is_reviewed boolean NOT NULL,
    created_at  timestamptz NOT NULL,
    UNIQUE (user_id, client_id)
);

-- A stored object is listed here until it is gone, so a failed delete is repeated.
CREATE TABLE storage_deletions (
    bucket text NOT NULL,
    key    text NOT NULL,
    due_at timestamptz NOT NULL,
    PRIMARY KEY (bucket, key)
);

CREATE TABLE privacy_settings (
    user_id             uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    contact_rule        text NOT NULL,
    first_move          boolean NOT NULL,
    message_approval    boolean NOT NULL,
    geo_shield          text NOT NULL CHECK (geo_shield IN ('off', 'city', 'radius')),
    previous_geo_shield text NOT NULL CHECK (previous_geo_shield IN ('off', 'city')),
    geo_radius_km       integer NOT NULL,
    ghost_mode          boolean NOT NULL,
    incognito           boolean NOT NULL,
    hide_online         boolean NOT NULL,
    auto_release        text NOT NULL CHECK (auto_release IN ('never', 'on_match', 'after_messages')),
    auto_release_n      integer NOT NULL,
    paused              boolean NOT NULL,
    pause_on_lapse      boolean NOT NULL
);

CREATE TABLE contact_hashes (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    hash    bytea NOT NULL,
    PRIMARY KEY (user_id, hash)
);

CREATE TABLE denylist_entries (
    id              uuid PRIMARY KEY,
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    fingerprint     bytea NOT NULL,
    encrypted_label bytea NOT NULL,
    created_at      timestamptz NOT NULL,
    UNIQUE (user_id, fingerprint)
);

CREATE TABLE denylist_hashes (
    user_id  uuid NOT NULL,
    hash     bytea NOT NULL,
    entry_id uuid NOT NULL REFERENCES denylist_entries ON DELETE CASCADE,
    PRIMARY KEY (user_id, hash, entry_id)
);
CREATE INDEX denylist_hashes_entry ON denylist_hashes (entry_id);

-- +goose Down
DROP TABLE denylist_hashes, denylist_entries, contact_hashes, privacy_settings, storage_deletions, photos, profiles;
