import {decoder, inserter} from '../table';

const decode = decoder({json: ['details']});

export default connection => ({
  /** The id under which exactly these details are stored, old or new. */
  idOf: async details => {
    const text = JSON.stringify(details);
    const [stored] = await connection.all(
      'SELECT id FROM letterheads WHERE details = ?',
      [text],
    );
    if (stored) {
      return stored.id;
    }
    const {lastInsertRowId} = await connection.run(
      'INSERT INTO letterheads (details) VALUES (?)',
      [text],
    );
    return lastInsertRowId;
  },

  add: inserter(connection, 'letterheads', ['id', 'details']),

  page: async ({after, limit}) => {
    const rows = await connection.all(
      'SELECT * FROM letterheads WHERE id > ? ORDER BY id LIMIT ?',
      [after?.id ?? 0, limit],
    );
    return rows.map(decode);
  },
});
