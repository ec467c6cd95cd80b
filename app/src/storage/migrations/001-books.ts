const SYNC_COLUMNS = `
  updated_at INTEGER NOT NULL,
  sync_state TEXT NOT NULL,
  sync_error TEXT`;

const RECORD_COLUMNS = `
  ledger_id TEXT NOT NULL REFERENCES ledgers ON DELETE CASCADE,
  id TEXT NOT NULL,
  deleted INTEGER NOT NULL,
  ${SYNC_COLUMNS}`;

const ADD_NEW = `
  INSERT INTO day_totals VALUES (NEW.ledger_id, NEW.date, NEW.type, NEW.category_id,
    coalesce(NEW.payment_method, ''), NEW.amount_minor, coalesce(NEW.tax_minor, 0), 1)
  ON CONFLICT DO UPDATE SET amount_minor = amount_minor + excluded.amount_minor,
    tax_minor = tax_minor + excluded.tax_minor, count = count + 1;`;

const OLD_TOTAL = `ledger_id = OLD.ledger_id AND date = OLD.date AND type = OLD.type
  AND category_id = OLD.category_id AND payment_method = coalesce(OLD.payment_method, '')`;

const SUBTRACT_OLD = `
  UPDATE day_totals SET amount_minor = amount_minor - OLD.amount_minor,
    tax_minor = tax_minor - coalesce(OLD.tax_minor, 0), count = count - 1 WHERE ${OLD_TOTAL};
  DELETE FROM day_totals WHERE ${OLD_TOTAL} AND count = 0;`;

export const books = `
CREATE TABLE ledgers (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  currency TEXT NOT NULL,
  minor_digits INTEGER NOT NULL,
  tax_rate INTEGER,
  created_at INTEGER NOT NULL,
  shared INTEGER NOT NULL,
  remote_id TEXT,
  owner_uid TEXT,
  own_uid TEXT,
  role TEXT NOT NULL,
  read_only INTEGER NOT NULL,
  ${SYNC_COLUMNS}
) STRICT;

CREATE TABLE categories (
  name TEXT NOT NULL,
  type TEXT NOT NULL,
  built_in_name TEXT,
  successor_id TEXT,
  tax_rate INTEGER,
  ${RECORD_COLUMNS},
  PRIMARY KEY (ledger_id, id)
) STRICT, WITHOUT ROWID;

-- Rows lie in the order that lists show them, so a page or a search is one straight read.
CREATE TABLE entries (
  search_text TEXT NOT NULL,
  type TEXT NOT NULL,
  amount_minor INTEGER NOT NULL CHECK (amount_minor BETWEEN 1 AND 999999999),
  category_id TEXT NOT NULL,
  payment_method TEXT,
  tax_minor INTEGER,
  date TEXT NOT NULL,
  note TEXT NOT NULL,
  source TEXT NOT NULL,
  items TEXT NOT NULL,
  receipt_photo_id TEXT,
  import_id TEXT,
  author_uid TEXT,
  created_at INTEGER NOT NULL,
  ${RECORD_COLUMNS},
  PRIMARY KEY (ledger_id, deleted, date, created_at, id)
) STRICT, WITHOUT ROWID;
CREATE UNIQUE INDEX entries_by_id ON entries (ledger_id, id);
CREATE INDEX entries_by_photo ON entries (receipt_photo_id) WHERE receipt_photo_id IS NOT NULL;

-- Triggers keep these sums, so no way of writing an entry can leave them behind.
CREATE TABLE day_totals (
  ledger_id TEXT NOT NULL,
  date TEXT NOT NULL,
  type TEXT NOT NULL,
  category_id TEXT NOT NULL,
  payment_method TEXT NOT NULL,
  amount_minor INTEGER NOT NULL,
  tax_minor INTEGER NOT NULL,
  count INTEGER NOT NULL,
  PRIMARY KEY (ledger_id, date, type, category_id, payment_method)
) STRICT, WITHOUT ROWID;
CREATE TRIGGER total_added AFTER INSERT ON entries WHEN NOT NEW.deleted BEGIN ${ADD_NEW} END;
CREATE TRIGGER total_removed AFTER DELETE ON entries WHEN NOT OLD.deleted BEGIN ${SUBTRACT_OLD} END;
CREATE TRIGGER total_before_edit
  AFTER UPDATE OF ledger_id, deleted, date, type, category_id, payment_method, amount_minor, tax_minor
  ON entries WHEN NOT OLD.deleted BEGIN ${SUBTRACT_OLD} END;
CREATE TRIGGER total_after_edit
  AFTER UPDATE OF ledger_id, deleted, date, type, category_id, payment_method, amount_minor, tax_minor
  ON entries WHEN NOT NEW.deleted BEGIN ${ADD_NEW} END;

CREATE TABLE photos (
  id TEXT PRIMARY KEY,
  local_path TEXT NOT NULL,
  remote_key TEXT,
  size_bytes INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE repeat_rules (
  type TEXT NOT NULL,
  amount_minor INTEGER NOT NULL,
  category_id TEXT NOT NULL,
  note TEXT NOT NULL,
  payment_method TEXT,
  every TEXT NOT NULL,
  start_date TEXT NOT NULL,
  end_date TEXT,
  ${RECORD_COLUMNS},
  PRIMARY KEY (ledger_id, id)
) STRICT, WITHOUT ROWID;

CREATE TABLE day_closes (
  date TEXT NOT NULL,
  float_minor INTEGER NOT NULL,
  cash_in_minor INTEGER NOT NULL,
  cash_out_minor INTEGER NOT NULL,
  banked_minor INTEGER NOT NULL,
  taken_home_minor INTEGER NOT NULL,
  counted_minor INTEGER NOT NULL,
  ${RECORD_COLUMNS},
  PRIMARY KEY (ledger_id, id)
) STRICT, WITHOUT ROWID;

CREATE TABLE weekly_summaries (
  ledger_id TEXT NOT NULL REFERENCES ledgers ON DELETE CASCADE,
  week_start TEXT NOT NULL,
  text TEXT NOT NULL,
  fingerprint TEXT NOT NULL,
  created_at INTEGER NOT NULL,
  PRIMARY KEY (ledger_id, week_start)
) STRICT;

CREATE TABLE stored_values (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT;
`;
