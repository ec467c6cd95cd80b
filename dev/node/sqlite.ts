import Sqlite from 'better-sqlite3';
import type { SqlDriver, SqlValue } from '../../app/src/device/ports';

export function openNodeSqlite(file: string): SqlDriver {
  const connection = new Sqlite(file);
  const statements = new Map<string, Sqlite.Statement<SqlValue[], SqlValue[]>>();
  return {
    async query(sql, params) {
      const statement = statements.get(sql) ?? connection.prepare(sql);
      statements.set(sql, statement);
      if (statement.reader) return statement.raw().all(...params);
      statement.run(...params);
      return [];
    },
    exec: async (sql) => void connection.exec(sql),
    close: async () => void connection.close(),
  };
}
