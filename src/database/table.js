// Shared SQL. Every call is a native hop on a phone, so any number of rows
// goes in as one JSON parameter of one statement.

export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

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

/** Returns a function that inserts a list of records. */
export const inserter = (connection, table, columns, onConflict = '') => {
  const sql = `INSERT INTO ${table} (${columns})
    SELECT ${columns.map((_, index) => `value ->> ${index}`)}
    FROM json_each(?) WHERE true ${onConflict}`;
  return async records => {
    if (records.length > 0) {
      const rows = records.map(record => columns.map(column => record[column]));
      await connection.run(sql, [JSON.stringify(rows)]);
    }
  };
};
