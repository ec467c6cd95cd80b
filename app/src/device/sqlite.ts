import { openDatabaseAsync } from 'expo-sqlite';
import { claimDatabase } from './databaseClaim';
import type { SqlDriver, SqlValue } from './ports';

export async function openDeviceSqlite(): Promise<SqlDriver> {
  await claimDatabase();
  const connection = await openDatabaseAsync('tillnote.db');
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
