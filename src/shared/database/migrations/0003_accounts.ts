export const createAccountTables = `
  -- Records as the server last sent them. A NULL data column is a tombstone.
  CREATE TABLE synced_records (
    account_id TEXT NOT NULL,
    record_key TEXT NOT NULL,
    kind TEXT NOT NULL,
    record_id TEXT NOT NULL,
    parent_key TEXT,
    version INTEGER NOT NULL,
    data TEXT,
    PRIMARY KEY (account_id, record_key)
  ) STRICT;
  CREATE INDEX synced_records_by_kind ON synced_records (account_id, kind);
  CREATE INDEX synced_records_by_parent ON synced_records (account_id, parent_key);

  -- Mutations that the server has not confirmed.
  CREATE TABLE outbox (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    mutation_id TEXT NOT NULL DEFAULT (lower(hex(randomblob(16)))),
    account_id TEXT NOT NULL,
    record_key TEXT NOT NULL,
    kind TEXT NOT NULL,
    record_id TEXT NOT NULL,
    parent_key TEXT,
    operation TEXT NOT NULL,
    fields TEXT NOT NULL,
    server_error_count INTEGER NOT NULL DEFAULT 0,
    rejection TEXT
  ) STRICT;
  CREATE INDEX outbox_by_record ON outbox (account_id, record_key);
  CREATE INDEX outbox_by_parent ON outbox (account_id, parent_key);
  CREATE INDEX outbox_by_send_order ON outbox (account_id, server_error_count, sequence);

  CREATE TABLE photo_files (photo_id TEXT PRIMARY KEY) STRICT;
`;
