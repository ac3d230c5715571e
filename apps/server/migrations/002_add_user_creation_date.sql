-- Up Migration

-- Existing users count as created on the day of this migration.
ALTER TABLE anonymous_users ADD COLUMN created_on date NOT NULL DEFAULT current_date;
