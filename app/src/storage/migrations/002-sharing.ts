const LEDGER_ID = 'ledger_id TEXT NOT NULL REFERENCES ledgers ON DELETE CASCADE';

const unsentIndex = (table: string) => `
CREATE INDEX ${table}_unsent ON ${table} (ledger_id, sync_state)
  WHERE sync_state = 'pending' OR sync_state = 'error';`;

export const sharing = `
CREATE TABLE sync_links (
  ${LEDGER_ID} PRIMARY KEY,
  remote_id TEXT NOT NULL,
  owner_email TEXT,
  cursor INTEGER NOT NULL,
  head INTEGER,
  mark TEXT,
  is_held INTEGER NOT NULL,
  is_stopping INTEGER NOT NULL,
  problem TEXT
) STRICT, WITHOUT ROWID;

CREATE TABLE outbox (
  position INTEGER PRIMARY KEY,
  ${LEDGER_ID},
  kind TEXT NOT NULL,
  record_id TEXT NOT NULL,
  value TEXT NOT NULL,
  made_at INTEGER,
  made_on INTEGER
) STRICT;
CREATE INDEX outbox_by_record ON outbox (record_id);

CREATE TABLE memberships (
  ${LEDGER_ID},
  uid TEXT NOT NULL,
  display_name TEXT NOT NULL,
  role TEXT NOT NULL,
  joined_at INTEGER NOT NULL,
  active INTEGER NOT NULL,
  last_active_at INTEGER,
  PRIMARY KEY (ledger_id, uid)
) STRICT, WITHOUT ROWID;

CREATE TABLE share_codes (
  ${LEDGER_ID} PRIMARY KEY,
  code TEXT NOT NULL,
  active INTEGER NOT NULL,
  created_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE entry_versions (
  ${LEDGER_ID},
  id TEXT NOT NULL,
  entry_id TEXT NOT NULL,
  entry TEXT NOT NULL,
  currency TEXT NOT NULL,
  minor_digits INTEGER NOT NULL,
  editor_name TEXT NOT NULL,
  received_at INTEGER,
  updated_at INTEGER NOT NULL,
  sync_state TEXT NOT NULL,
  sync_error TEXT,
  PRIMARY KEY (ledger_id, id)
) STRICT;
CREATE INDEX versions_by_entry ON entry_versions (ledger_id, entry_id);
CREATE INDEX versions_by_arrival ON entry_versions (ledger_id, received_at);
${['entries', 'day_closes', 'entry_versions'].map(unsentIndex).join('')}
`;
