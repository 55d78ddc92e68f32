-- +goose Up
-- Gives each value that Discover filters on one of 63 bits. No value may occur in two enumerations.
-- The order, from common to rare, affects only speed.
-- +goose StatementBegin
CREATE FUNCTION encode_traits(traits text[]) RETURNS bigint LANGUAGE plpgsql IMMUTABLE AS $$
DECLARE
    known_traits CONSTANT text[] := '{
        woman, man, ta, en, marriage, hindu, fluent, non_vegetarian, same_country, chennai,
        long_term, open, conversational, vegetarian, anywhere, staying, undecided, jaffna, south, kongu,
        delta, christian, understands, learning, eggetarian, muslim, halal, te, hi, si,
        fr, ml, ms, kn, malaysia, colombo, singapore, nonbinary, none, pescatarian,
        elsewhere, east, puducherry, vanni, hill_country, vegan, spiritual, other, de, ar,
        buddhist, jain, no, es, ur, zh, it, nl, da, sv
    }';
    trait text;
    bits bigint := 0;
BEGIN
    FOREACH trait IN ARRAY traits LOOP
        bits := bits | COALESCE(1::bigint << (array_position(known_traits, trait) - 1), 0);
    END LOOP;
    RETURN bits;
END $$;
-- +goose StatementEnd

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
    prompts            jsonb NOT NULL,
    trait_bits         bigint GENERATED ALWAYS AS (encode_traits(
        interested_in || languages || heritage_regions || ARRAY[intent, religion, tamil_fluency, diet, relocation])) STORED
);

-- Discover applies every filter within one of these indexes, in activity order. The filter columns are keys,
-- which PostgreSQL tests without leaving the page, so a filter that nobody passes can afford to read every entry.
CREATE INDEX profiles_by_activity
    ON profiles (gender, activity_rank, user_id, trait_bits, birth_date, city_id, verified, country) WHERE is_published;
CREATE INDEX profiles_by_cell
    ON profiles (grid_cell, gender, activity_rank, user_id, position_z, position_x, position_y,
        trait_bits, birth_date, city_id, verified, country) WHERE is_published;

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
CREATE INDEX photos_listed ON photos (user_id) WHERE visibility <> 'private_approval';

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
DROP FUNCTION encode_traits;
