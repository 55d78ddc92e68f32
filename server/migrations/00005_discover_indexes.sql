-- +goose Up
DROP INDEX profiles_by_activity, profiles_by_cell;

-- An index can only test whether a column holds a value at least as rare as the requested one. In trait_bits, a rare
-- region would pass that test for a language, so the two lists with many rare values get a column each.
ALTER TABLE profiles
    ADD language_bits bigint GENERATED ALWAYS AS (encode_traits(languages)) STORED,
    ADD heritage_bits bigint GENERATED ALWAYS AS (encode_traits(heritage_regions)) STORED,
    DROP trait_bits,
    ADD trait_bits bigint GENERATED ALWAYS AS (encode_traits(interested_in || ARRAY[intent, religion, tamil_fluency, diet, relocation])) STORED;

-- After a text key, PostgreSQL computes the offset of every later key for each entry. The gender is therefore
-- its first letter's code, and the country comes last.
CREATE INDEX profiles_by_activity
    ON profiles (ascii(gender), activity_rank DESC, user_id DESC,
        language_bits, heritage_bits, trait_bits, birth_date, city_id, verified, country)
    INCLUDE (gender) WHERE is_published;
CREATE INDEX profiles_by_cell
    ON profiles (grid_cell, ascii(gender), activity_rank DESC, user_id DESC, position_z, position_x, position_y,
        language_bits, heritage_bits, trait_bits, birth_date, city_id, verified, country)
    INCLUDE (gender) WHERE is_published;

-- +goose Down
DROP INDEX profiles_by_activity, profiles_by_cell;
ALTER TABLE profiles DROP language_bits, DROP heritage_bits, DROP trait_bits,
    ADD trait_bits bigint GENERATED ALWAYS AS (encode_traits(
        interested_in || languages || heritage_regions || ARRAY[intent, religion, tamil_fluency, diet, relocation])) STORED;
CREATE INDEX profiles_by_activity
    ON profiles (gender, activity_rank, user_id, trait_bits, birth_date, city_id, verified, country) WHERE is_published;
CREATE INDEX profiles_by_cell
    ON profiles (grid_cell, gender, activity_rank, user_id, position_z, position_x, position_y,
        trait_bits, birth_date, city_id, verified, country) WHERE is_published;
