import {decoder, inserter, updating} from '../table';

const decode = decoder({flags: ['restartsYearly']});

export default connection => ({
  all: async () =>
    (await connection.all('SELECT * FROM series ORDER BY type')).map(decode),

  allStarts: () => connection.all('SELECT * FROM seriesStarts'),

  /** A series with the highest sequence issued, and the next, for a year. */
  inYear: async (type, year) => {
    const [row] = await connection.all(
      `SELECT prefix, restartsYearly, coalesce(starts.seq, 1) AS start,
         coalesce(iif(restartsYearly,
           (SELECT max(seq) FROM numbers WHERE type = s.type AND year = ?2),
           (SELECT max(seq) FROM numbers WHERE type = s.type)), 0) AS highestSeq
       FROM series s LEFT JOIN seriesStarts starts
         ON starts.type = s.type AND starts.year = restartsYearly * ?2
       WHERE s.type = ?1`,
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
