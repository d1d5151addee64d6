// Larger statements come in too many sizes to be worth keeping.
const KEPT_PARAMETERS = 2000;

/** Real SQLite through sql.js (`engine`), with its file on a stand-in disk. */
export const createSql = (engine, disk) => ({
  open: async path => {
    const database = new engine.Database(
      disk.has(path) ? disk.get(path) : null,
    );
    const prepared = new Map();
    const statementFor = text => {
      if (!prepared.has(text)) {
        prepared.set(text, database.prepare(text));
      }
      return prepared.get(text);
    };

    // sql.js exports by closing and reopening, which drops statements and pragmas.
    const bytes = () => {
      const [[foreignKeys]] = database.exec('PRAGMA foreign_keys')[0].values;
      const exported = database.export();
      prepared.clear();
      database.exec(`PRAGMA foreign_keys = ${foreignKeys}`);
      return exported;
    };

    let hasChanged = false;
    return {
      exec: async text => {
        database.exec(text);
        if (text === 'COMMIT') {
          hasChanged = true;
          disk.set(path, bytes);
        }
      },

      run: async (text, params) => {
        if (params?.length > KEPT_PARAMETERS) {
          database.run(text, params);
        } else {
          statementFor(text).run(params);
        }
        const last = statementFor('SELECT last_insert_rowid()');
        const [lastInsertRowId] = last.get([]);
        last.reset();
        return {lastInsertRowId};
      },

      all: async (text, params = []) => {
        const statement = statementFor(text);
        let names;
        const rows = [];
        try {
          statement.bind(params);
          while (statement.step()) {
            names ??= statement.getColumnNames();
            const row = {};
            statement.get().forEach((value, at) => (row[names[at]] = value));
            rows.push(row);
          }
        } finally {
          statement.reset();
        }
        return rows;
      },

      /** As on a phone, a transaction that is still open is rolled back. */
      close: async () => {
        database.exec('SAVEPOINT closing; ROLLBACK');
        if (hasChanged && disk.has(path)) {
          disk.set(path, database.export());
        }
        database.close();
      },
    };
  },
});
