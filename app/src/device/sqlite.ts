import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import { claimDatabase } from './databaseClaim';
import { isPhone } from './host';
import type { SqlDriver, SqlValue } from './ports';

export async function openDeviceSqlite(): Promise<SqlDriver> {
  await claimDatabase();
  // Android starts the screens afresh when, say, the text size changes. Were the old connection
  // handed out again, it would close as soon as its first holder is collected.
  const connection = await openDatabaseAsync('tillnote.db', { useNewConnection: isPhone });
  // In a browser every read of a page is a slow call, whatever its size.
  if (!isPhone) await connection.execAsync('PRAGMA page_size = 32768');
  // Values are always parameters, so there are only so many statements.
  const prepared = new Map<string, SQLiteStatement>();
  return {
    async query(sql, params) {
      const statement = prepared.get(sql) ?? (await connection.prepareAsync(sql));
      prepared.delete(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
        const rows = await result.getAllAsync();
        prepared.set(sql, statement);
        return rows;
      } catch (error) {
        // Finalizing fails again with the same fault, in fewer words.
        await statement.finalizeAsync().catch(() => undefined);
        throw error;
      }
    },
    exec: (sql) => connection.execAsync(sql),
    close: () => connection.closeAsync(),
  };
}
