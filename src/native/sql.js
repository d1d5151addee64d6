// expo-sqlite's own transaction helpers are not used: one lets other queries
// join in, and the other opens a second connection without foreign keys.
import {openDatabaseAsync} from 'expo-sqlite';
import {makeFolderFor} from './files';

export const sql = {
  open: async path => {
    const database = await openDatabaseAsync(
      path.split('/').pop(),
      {useNewConnection: true},
      await makeFolderFor(path),
    );
    // A kept statement runs in one native call instead of three. The app's SQL
    // never holds values, so there are few of them. Closing finalises them all.
    const prepared = new Map();
    const execute = async (text, params = []) => {
      if (!prepared.has(text)) {
        prepared.set(text, await database.prepareAsync(text));
      }
      return prepared.get(text).executeAsync(params);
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
