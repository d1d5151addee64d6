import {clientSchema} from '~domain/schemas';
import {fold, searchWords} from '~domain/text';
import {allOf, containsAll, inserter, updating} from '../table';

const COLUMNS = [...Object.keys(clientSchema.entries), 'createdAt'];
const STORED = [...COLUMNS, 'nameKey', 'searchKey'];
const EDITABLE = STORED.filter(key => key !== 'id' && key !== 'createdAt');

const withKeys = client => {
  const {name, address, email, phone} = client;
  const facts = [name, address, email, phone, phone?.replace(/\D/g, '')];
  return {...client, nameKey: fold(name), searchKey: fold(facts.join(' '))};
};

export default connection => {
  const insert = inserter(connection, 'clients', STORED);
  const upsert = inserter(connection, 'clients', STORED, updating(EDITABLE));
  const select = ([where, ...params], tail = '', ...tailParams) =>
    connection.all(`SELECT ${COLUMNS} FROM clients WHERE ${where} ${tail}`, [
      ...params,
      ...tailParams,
    ]);

  return {
    add: clients => insert(clients.map(withKeys)),

    save: client => upsert([withKeys(client)]),

    find: async id => (await select(['id = ?', id]))[0] ?? null,

    named: name => select(['nameKey = ?', fold(name)], 'LIMIT 2'),

    /** Names that hold the typed words, those that start with them first. */
    suggest: (typed, limit) => {
      const words = searchWords(typed);
      return select(
        containsAll('nameKey', words),
        'ORDER BY instr(nameKey, ?) > 1, nameKey LIMIT ?',
        words[0] ?? '',
        limit,
      );
    },

    page: ({search = '', after, limit}) =>
      select(
        allOf([
          after && ['(nameKey, id) > (?, ?)', fold(after.name), after.id],
          containsAll('searchKey', searchWords(search)),
        ]),
        'ORDER BY nameKey, id LIMIT ?',
        limit,
      ),

    count: async () => {
      const [{count}] = await connection.all(
        'SELECT count(*) AS count FROM clients',
      );
      return count;
    },

    remove: id => connection.run('DELETE FROM clients WHERE id = ?', [id]),
  };
};
