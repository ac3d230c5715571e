-- Up Migration

-- True when the store no longer serves the purchase (HTTP 410), so it is not queried again.
ALTER TABLE purchases ADD COLUMN is_final boolean NOT NULL DEFAULT false;
