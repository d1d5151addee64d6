/** Reads a repository's `page` to the end, handing each page to `handle`. */
export const forEachPage = async (page, query, handle) => {
  let rows = await page(query);
  while (rows.length > 0) {
    await handle(rows);
    rows =
      rows.length < query.limit
        ? []
        : await page({...query, after: rows[rows.length - 1]});
  }
};
