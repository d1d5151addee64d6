import {decoder} from '../table';

const decode = decoder({json: ['work']});

export default connection => ({
  find: async documentId => {
    const [row] = await connection.all(
      'SELECT work FROM unsavedWork WHERE documentId = ?',
      [documentId],
    );
    return decode(row)?.work ?? null;
  },

  list: () =>
    connection.all(
      `SELECT documentId, keptAt, work ->> '$.fields.type' AS type,
         work ->> '$.fields.clientName' AS clientName
       FROM unsavedWork ORDER BY keptAt DESC`,
    ),

  keep: (work, now) =>
    connection.run('REPLACE INTO unsavedWork VALUES (?, ?, ?)', [
      work.fields.id,
      JSON.stringify(work),
      now,
    ]),

  discard: documentId =>
    connection.run('DELETE FROM unsavedWork WHERE documentId = ?', [
      documentId,
    ]),
});
