export default connection => ({
  add: name => connection.run('INSERT INTO looseImages VALUES (?)', [name]),

  all: () =>
    connection.all(
      `SELECT name,
         EXISTS (SELECT 1 FROM signatures WHERE imageName = i.name)
         OR EXISTS (SELECT 1 FROM settings WHERE logoName = i.name)
         OR EXISTS (SELECT 1 FROM letterheads WHERE details ->> 'logoName' = i.name)
           AS inUse
       FROM looseImages i`,
    ),

  remove: names =>
    connection.run(
      'DELETE FROM looseImages WHERE name IN (SELECT value FROM json_each(?))',
      [JSON.stringify(names)],
    ),
});
