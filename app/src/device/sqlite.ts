import { openDatabaseAsync } from 'expo-sqlite';
import { claimDatabase } from './databaseClaim';
import { isPhone } from './host';
import type { SqlDriver, SqlValue } from './ports';

export async function openDeviceSqlite(): Promise<SqlDriver> {
  await claimDatabase();
  // Android starts the screens afresh when, say, the text size changes. Were the old connection
  // handed out again, it would close as soon as its first holder is collected.
  const connection = await openDatabaseAsync('tillnote.db', { useNewConnection: isPhone });
  return {
    async query(sql, params) {
      const statement = await connection.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    exec: (sql) => connection.execAsync(sql),
    close: () => connection.closeAsync(),
  };
}
