// expo-sqlite's own transaction helpers are not used: one lets other queries
// join in, and the other opens a second connection without foreign keys.
import {openDatabaseAsync} from 'expo-sqlite';
import {ignore} from '~domain/errors';
import {makeFolderFor} from './files';

const KEPT_STATEMENTS = 64;

export const sql = {
  open: async path => {
    const database = await openDatabaseAsync(
      path.split('/').pop(),
      {useNewConnection: true},
      await makeFolderFor(path),
    );
    // A kept statement runs in one native call instead of three. Closing the
    // database finalises those that are left.
    const kept = new Map();
    const execute = async (text, params = []) => {
      const statement = kept.get(text) ?? (await database.prepareAsync(text));
      kept.delete(text);
      kept.set(text, statement);
      if (kept.size > KEPT_STATEMENTS) {
        const [oldestText, oldest] = kept.entries().next().value;
        kept.delete(oldestText);
        // Finalising repeats the error of the statement's last run, if it had one.
        await oldest.finalizeAsync().catch(ignore);
      }
      return statement.executeAsync(params);
    };

    return {
      exec: text => database.execAsync(text),
      run: async (text, params) => {
        const {lastInsertRowId} = await execute(text, params);
        return {lastInsertRowId};
      },
      all: async (text, params) => (await execute(text, params)).getAllAsync(),
      close: () => database.closeAsync(),
    };
  },
};
