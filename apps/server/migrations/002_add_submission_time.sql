-- Up Migration

-- When the user last sent the purchase's receipt.
ALTER TABLE user_purchases ADD COLUMN submitted_at timestamptz NOT NULL DEFAULT now();
