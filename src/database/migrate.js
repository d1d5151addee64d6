import {ensure} from '~domain/errors';
import {inTransaction} from './transaction';

/**
 * Brings a database up to date, one transaction for each migration. Foreign
 * keys are off meanwhile and checked before each commit, because dropping a
 * table to rebuild it would otherwise delete the rows that refer to it.
 */
export const migrate = async (connection, migrations) => {
  const [{user_version: version}] = await connection.all('PRAGMA user_version');
  ensure(version <= migrations.length, 'databaseTooNew');
  await connection.exec(
    'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = OFF',
  );
  for (let next = version; next < migrations.length; next += 1) {
    await inTransaction(connection, async () => {
      await connection.exec(migrations[next]);
      const broken = await connection.all('PRAGMA foreign_key_check');
      ensure(broken.length === 0, 'databaseUnreadable');
      await connection.exec(`PRAGMA user_version = ${next + 1}`);
    });
  }
  // 16 MB of cache holds the search index of 100,000 documents.
  await connection.exec(
    'PRAGMA foreign_keys = ON; PRAGMA cache_size = -16000; PRAGMA temp_store = MEMORY',
  );
};
