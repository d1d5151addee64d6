import {presetSchema} from '~domain/schemas';
import {fold, searchWords} from '~domain/text';
import {allOf, containsAll, inserter, updating} from '../table';

const COLUMNS = Object.keys(presetSchema.entries);
const STORED = [...COLUMNS, 'searchKey'];

export default connection => {
  const upsert = inserter(connection, 'presets', STORED, updating(STORED));
  return {
    save: presets =>
      upsert(
        presets.map(preset => ({
          ...preset,
          searchKey: fold(preset.description),
        })),
      ),

    page: ({search = '', after, limit}) => {
      const [where, ...params] = allOf([
        after && [
          '(searchKey, id) > (?, ?)',
          fold(after.description),
          after.id,
        ],
        containsAll('searchKey', searchWords(search)),
      ]);
      return connection.all(
        `SELECT ${COLUMNS} FROM presets WHERE ${where}
         ORDER BY searchKey, id LIMIT ?`,
        [...params, limit],
      );
    },

    /** The id of the preset for the same thing in the same currency, if any. */
    idOfTwin: async ({description, kind, currencyCode}) => {
      const [twin] = await connection.all(
        'SELECT id FROM presets WHERE searchKey = ? AND kind = ? AND currencyCode = ?',
        [fold(description), kind, currencyCode],
      );
      return twin?.id;
    },

    mostUsed: limit =>
      connection.all(
        `SELECT ${COLUMNS.map(column => `p.${column}`)} FROM presets p
         LEFT JOIN usedItems u USING (currencyCode, searchKey)
         ORDER BY u.uses DESC, p.searchKey LIMIT ?`,
        [limit],
      ),

    remove: id => connection.run('DELETE FROM presets WHERE id = ?', [id]),
  };
};
