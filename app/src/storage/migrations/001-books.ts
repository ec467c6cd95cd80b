const SYNC_COLUMNS = `
  updated_at INTEGER NOT NULL,
  sync_state TEXT NOT NULL,
  sync_error TEXT`;

const RECORD_COLUMNS = `
  ledger_id TEXT NOT NULL REFERENCES ledgers ON DELETE CASCADE,
  id TEXT NOT NULL,
  deleted INTEGER NOT NULL,
  ${SYNC_COLUMNS}`;

/** A table of the entries' sums. Triggers keep it, so no way of writing can leave it behind. */
function sumsTable(name: string, groups: Record<string, string>): string {
  const key = Object.keys(groups).join();
  const keyOf = (row: string) => Object.values(groups).join().replaceAll('ROW', row);
  const add = `
    INSERT INTO ${name} VALUES (${keyOf('NEW')}, NEW.amount_minor, coalesce(NEW.tax_minor, 0), 1)
    ON CONFLICT DO UPDATE SET amount_minor = amount_minor + excluded.amount_minor,
      tax_minor = tax_minor + excluded.tax_minor, count = count + 1;`;
  const subtract = `
    UPDATE ${name} SET amount_minor = amount_minor - OLD.amount_minor,
      tax_minor = tax_minor - coalesce(OLD.tax_minor, 0), count = count - 1
    WHERE (${key}) = (${keyOf('OLD')});
    DELETE FROM ${name} WHERE (${key}) = (${keyOf('OLD')}) AND count = 0;`;
  const edit =
    'UPDATE OF ledger_id, deleted, date, type, category_id, payment_method, amount_minor, tax_minor';
  return `
    CREATE TABLE ${name} (
      ${Object.keys(groups).map((column) => `${column} TEXT NOT NULL`)},
      amount_minor INTEGER NOT NULL,
      tax_minor INTEGER NOT NULL,
      count INTEGER NOT NULL,
      PRIMARY KEY (${key})
    ) STRICT, WITHOUT ROWID;
    CREATE TRIGGER ${name}_insert AFTER INSERT ON entries WHEN NOT NEW.deleted BEGIN ${add} END;
    CREATE TRIGGER ${name}_delete AFTER DELETE ON entries WHEN NOT OLD.deleted BEGIN ${subtract} END;
    CREATE TRIGGER ${name}_old AFTER ${edit} ON entries WHEN NOT OLD.deleted BEGIN ${subtract} END;
    CREATE TRIGGER ${name}_new AFTER ${edit} ON entries WHEN NOT NEW.deleted BEGIN ${add} END;`;
}

const BY_DAY = { ledger_id: 'ROW.ledger_id', date: 'ROW.date', type: 'ROW.type' };
const BY_CATEGORY_AND_DAY = {
  ...BY_DAY,
  category_id: 'ROW.category_id',
  payment_method: "coalesce(ROW.payment_method, '')",
};
const BY_CATEGORY_AND_MONTH = { ...BY_CATEGORY_AND_DAY, date: "substr(ROW.date, 1, 8) || '01'" };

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

${sumsTable('day_sums', BY_DAY)}
${sumsTable('category_day_sums', BY_CATEGORY_AND_DAY)}
${sumsTable('category_month_sums', BY_CATEGORY_AND_MONTH)}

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
