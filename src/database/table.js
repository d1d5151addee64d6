// SQL that the repositories share.

/** Joins `[sql, ...params]` conditions with AND, and skips the falsy ones. */
export const allOf = conditions => {
  const used = conditions.filter(Boolean);
  return [
    used.map(([sql]) => `(${sql})`).join(' AND ') || 'true',
    ...used.flatMap(([, ...params]) => params),
  ];
};

const MAX_SEARCH_WORDS = 8;

/** `instr` takes `%` and `_` as themselves, which LIKE does not. */
export const containsAll = (column, words) =>
  allOf(
    words.slice(0, MAX_SEARCH_WORDS).map(word => [`instr(${column}, ?)`, word]),
  );

/** Returns a function that gives a row its booleans and objects back. */
export const decoder =
  ({flags = [], json = []}) =>
  row => {
    if (!row) {
      return null;
    }
    for (const column of flags) {
      row[column] = row[column] === 1;
    }
    for (const column of json) {
      row[column] = JSON.parse(row[column]);
    }
    return row;
  };

export const jsonObject = (alias, columns) =>
  `json_object(${columns.map(column => `'${column}', ${alias}.${column}`)})`;

export const updating = columns =>
  `ON CONFLICT DO UPDATE SET ${columns.map(
    column => `${column} = excluded.${column}`,
  )}`;

export const toStored = value => {
  if (value === undefined || value === null) {
    return null;
  }
  if (typeof value === 'boolean') {
    return Number(value);
  }
  return typeof value === 'object' ? JSON.stringify(value) : value;
};

// SQLite takes 32,766 parameters in a statement.
const MAX_PARAMETERS = 30_000;

/**
 * Returns a function that inserts a list of records. Every call is a native hop
 * on a phone, so they go in as one statement if they fit.
 */
export const inserter = (connection, table, columns, onConflict = '') => {
  const row = `(${columns.map(() => '?')})`;
  const start = `INSERT INTO ${table} (${columns}) VALUES ${row}`;
  const batchSize = Math.floor(MAX_PARAMETERS / columns.length);
  return async records => {
    for (let at = 0; at < records.length; at += batchSize) {
      const batch = records.slice(at, at + batchSize);
      const params = [];
      for (const record of batch) {
        for (const column of columns) {
          params.push(toStored(record[column]));
        }
      }
      const more = `,${row}`.repeat(batch.length - 1);
      await connection.run(`${start}${more} ${onConflict}`, params);
    }
  };
};
