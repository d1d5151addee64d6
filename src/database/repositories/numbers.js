import {allOf, inserter} from '../table';

const ENTRY = ['number', 'type', 'year', 'seq', 'issuedAt'];
const COLUMNS = [...ENTRY, 'removedAt', 'removal'];

export default connection => ({
  isTaken: async number => {
    const found = await connection.all(
      'SELECT 1 FROM numbers WHERE number = ?',
      [number],
    );
    return found.length > 0;
  },

  /** Enters a number in the register, and returns its serial. */
  issue: async entry => {
    const {lastInsertRowId} = await connection.run(
      `INSERT INTO numbers (${ENTRY}) VALUES (?, ?, ?, ?, ?)`,
      ENTRY.map(column => entry[column]),
    );
    return lastInsertRowId;
  },

  add: inserter(connection, 'numbers', ['serial', ...COLUMNS]),

  addMissing: inserter(
    connection,
    'numbers',
    COLUMNS,
    'ON CONFLICT DO NOTHING',
  ),

  markDeleted: (serial, now) =>
    connection.run(
      "UPDATE numbers SET removedAt = ?, removal = 'deleted' WHERE serial = ?",
      [now, serial],
    ),

  /** The whole register, oldest first. */
  page: ({after, limit}) =>
    connection.all(
      'SELECT * FROM numbers WHERE serial > ? ORDER BY serial LIMIT ?',
      [after?.serial ?? 0, limit],
    ),

  lastSerial: async () => {
    const [{serial}] = await connection.all(
      'SELECT coalesce(max(serial), 0) AS serial FROM numbers',
    );
    return serial;
  },

  /** One type's numbers, highest first within each year, with their documents. */
  pageOfType: ({type, after, limit}) => {
    const [where, ...params] = allOf([
      ['n.type = ?', type],
      after && [
        '(n.year, n.seq, n.serial) < (?, ?, ?)',
        after.year,
        after.seq,
        after.serial,
      ],
    ]);
    return connection.all(
      `SELECT n.*, d.id AS documentId FROM numbers n
       LEFT JOIN documents d USING (serial) WHERE ${where}
       ORDER BY n.year DESC, n.seq DESC, n.serial DESC LIMIT ?`,
      [...params, limit],
    );
  },
});
