// A document's lines, and the descriptions in use that complete new ones.
import {lineSchema} from '~domain/schemas';
import {fold, searchWords} from '~domain/text';
import {containsAll, inserter, updating} from '../table';

export const LINE_COLUMNS = Object.keys(lineSchema.entries);
const ITEM = ['description', 'kind', 'unitPriceMinor'];
const ADD_USES = 'uses = uses + excluded.uses';
// Completion reads this many rows at most, however long the history is.
const FAVOURITES = 200;
const SAME_START = 20;

/** One entry for each description, with its last price and its count. */
const itemsIn = documents => {
  const items = new Map();
  for (const {currencyCode, lines} of documents) {
    for (const {description, kind, unitPriceMinor} of lines) {
      const searchKey = fold(description);
      const key = currencyCode + searchKey;
      const uses = (items.get(key)?.uses ?? 0) + 1;
      items.set(key, {
        currencyCode,
        searchKey,
        description,
        kind,
        unitPriceMinor,
        uses,
      });
    }
  }
  return [...items.values()];
};

export default connection => {
  const insert = inserter(connection, 'lines', [
    'documentSerial',
    'position',
    ...LINE_COLUMNS,
  ]);
  const upsertItems = onConflict =>
    inserter(
      connection,
      'usedItems',
      ['currencyCode', 'searchKey', 'uses', ...ITEM],
      onConflict,
    );
  const countUses = upsertItems(`${updating(ITEM)}, ${ADD_USES}`);
  const uncountUses = upsertItems(`ON CONFLICT DO UPDATE SET ${ADD_USES}`);

  return {
    addFor: async documents => {
      await insert(
        documents.flatMap(({serial, lines}) =>
          lines.map((line, position) => ({
            documentSerial: serial,
            position,
            ...line,
          })),
        ),
      );
      await countUses(itemsIn(documents));
    },

    /** Takes a document's lines out of the descriptions in use. */
    forget: document =>
      uncountUses(
        itemsIn([document]).map(item => ({...item, uses: -item.uses})),
      ),

    removeFor: draft =>
      connection.run('DELETE FROM lines WHERE documentSerial = ?', [
        draft.serial,
      ]),

    /** Any word of the most used descriptions, or the start of any other. */
    suggest: ({typed, currencyCode, limit}) => {
      const start = fold(typed);
      const [hasWords, ...words] = containsAll('searchKey', searchWords(typed));
      return connection.all(
        `SELECT ${ITEM} FROM usedItems
         WHERE currencyCode = ? AND searchKey IN (
           SELECT searchKey FROM (
             SELECT searchKey FROM usedItems WHERE currencyCode = ?
             ORDER BY uses DESC LIMIT ${FAVOURITES}) WHERE ${hasWords}
           UNION ALL
           SELECT searchKey FROM (
             SELECT searchKey FROM usedItems WHERE currencyCode = ?
             AND searchKey BETWEEN ? AND ? LIMIT ${SAME_START}))
         ORDER BY instr(searchKey, ?) <> 1, uses DESC, searchKey LIMIT ?`,
        [
          currencyCode,
          currencyCode,
          ...words,
          currencyCode,
          start,
          `${start}\uffff`,
          start,
          limit,
        ],
      );
    },
  };
};
