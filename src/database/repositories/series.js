import {decoder, inserter, updating} from '../table';

const decode = decoder({flags: ['restartsYearly']});

export default connection => ({
  all: async () =>
    (await connection.all('SELECT * FROM series ORDER BY type')).map(decode),

  allStarts: () => connection.all('SELECT * FROM seriesStarts'),

  /** A series with the highest sequence issued, and the next, for a year. */
  inYear: async (type, year) => {
    const [row] = await connection.all(
      `SELECT prefix, restartsYearly,
         coalesce(iif(restartsYearly,
           (SELECT max(seq) FROM numbers WHERE type = ?1 AND year = ?2),
           (SELECT max(seq) FROM numbers WHERE type = ?1)), 0) AS highestSeq,
         coalesce((SELECT seq FROM seriesStarts
           WHERE type = ?1 AND year = iif(restartsYearly, ?2, 0)), 1) AS start
       FROM series WHERE type = ?1`,
      [type, year],
    );
    const {start, ...series} = decode(row);
    return {...series, nextSeq: Math.max(start, series.highestSeq + 1)};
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
