import {decoder, inserter, updating} from '../table';

const decode = decoder({flags: ['restartsYearly']});

export default connection => ({
  all: async () =>
    (await connection.all('SELECT * FROM series ORDER BY type')).map(decode),

  allStarts: () => connection.all('SELECT * FROM seriesStarts'),

  /** A series with the highest sequence issued, and the next, for a year. */
  inYear: async (type, year) => {
    // With bare parameters in the two max() queries, SQLite recompiles on each run.
    const [row] = await connection.all(
      `SELECT prefix, restartsYearly,
         (SELECT max(seq) FROM numbers WHERE type = ?1 || '') AS ever,
         (SELECT max(seq) FROM numbers
           WHERE type = ?1 || '' AND year = ?2 + 0) AS inYear,
         (SELECT seq FROM seriesStarts
           WHERE type = ?1 AND year = restartsYearly * ?2) AS start
       FROM series WHERE type = ?1`,
      [type, year],
    );
    const {ever, inYear, start, ...series} = decode(row);
    const highestSeq = (series.restartsYearly ? inYear : ever) ?? 0;
    return {
      ...series,
      highestSeq,
      nextSeq: Math.max(start ?? 1, highestSeq + 1),
    };
  },

  save: inserter(
    connection,
    'series',
    ['type', 'prefix', 'restartsYearly'],
    updating(['prefix', 'restartsYearly']),
  ),

  saveStarts: inserter(
    connection,
    'seriesStarts',
    ['type', 'year', 'seq'],
    updating(['seq']),
  ),
});
