-- Up Migration

CREATE TABLE anonymous_users (
  id uuid PRIMARY KEY,
  token_hash bytea NOT NULL UNIQUE
);

CREATE TABLE purchases (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  store text NOT NULL CHECK (store IN ('apple', 'google')),
  -- The key by which the store is asked: a transaction id or a purchase token.
  store_purchase_id text NOT NULL,
  environment text NOT NULL CHECK (environment IN ('production', 'sandbox')),
  plan text NOT NULL CHECK (plan IN ('monthly', 'yearly', 'lifetime')),
  -- False when the store denies access whatever expires_at says, as after a refund.
  is_granted boolean NOT NULL,
  expires_at timestamptz,
  -- When the store stated the columns above. An older statement never replaces a newer one.
  stated_at timestamptz NOT NULL,
  -- When the store was last asked, whether or not it answered.
  requested_at timestamptz NOT NULL,
  UNIQUE (store, environment, store_purchase_id),
  CHECK (plan = 'lifetime' OR expires_at IS NOT NULL OR NOT is_granted)
);

-- One purchase serves every phone and reinstall of its buyer.
CREATE TABLE user_purchases (
  user_id uuid NOT NULL REFERENCES anonymous_users ON DELETE CASCADE,
  purchase_id bigint NOT NULL REFERENCES purchases ON DELETE CASCADE,
  -- When the user last sent the purchase's receipt.
  submitted_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, purchase_id)
);
