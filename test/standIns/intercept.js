const wrapMethods = (group, methods, around) =>
  Object.fromEntries(
    Object.entries(methods).map(([name, method]) => [
      name,
      async (...args) =>
        around(`${group}.${name}`, args, () => method(...args)),
    ]),
  );

/**
 * Sends each SQL statement and file operation through `around(name, args, proceed)`,
 * which may count it, delay it or fail it.
 */
export const interceptStorage = ({sql, files}, around) => ({
  files: wrapMethods('files', files, around),
  sql: wrapMethods(
    'sql',
    {
      open: async path => {
        const {close, ...statements} = await sql.open(path);
        return {...wrapMethods('sql', statements, around), close};
      },
    },
    around,
  ),
});
