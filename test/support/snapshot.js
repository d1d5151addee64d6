import {createHash} from 'node:crypto';

/** Every stored row and image of a business, for comparing before with after. */
export const snapshot = async (business, {without = []} = {}) => {
  const {all} = business.raw();
  const folder = `${business.app.database.folder()}/images`;
  const hashOf = name =>
    createHash('md5')
      .update(business.state.disk.get(`${folder}/${name}`))
      .digest('hex');
  const contents = {
    images: business.images().map(name => `${hashOf(name)} ${name}`),
  };
  const tables = await all(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  for (const {name} of tables.filter(table => !without.includes(table.name))) {
    const columns = await all('SELECT name FROM pragma_table_info(?)', [name]);
    const [{rows}] = await all(
      `SELECT group_concat(json_array(${columns.map(
        column => column.name,
      )}), char(10)) AS rows
       FROM ${name} ${name === 'tallies' ? 'WHERE count > 0' : ''}`,
    );
    contents[name] = rows?.split('\n') ?? [];
  }
  Object.values(contents).forEach(rows => rows.sort());
  return contents;
};

/** For comparing two runs of a job, which make up different ids. */
export const withoutIds = contents =>
  Object.fromEntries(
    Object.entries(contents).map(([name, rows]) => [
      name,
      rows.map(row => row.replace(/\w{8}(-\w{4}){3}-\w{12}/g, 'id')).sort(),
    ]),
  );
