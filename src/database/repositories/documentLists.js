// Rows for the lists and the CSV. A page continues after its last row, never
// from an offset, so a deep page costs what the first one does.
import {readNumberSearch} from '~domain/numbering';
import {LATE_LABELS} from '~domain/status';
import {searchWords} from '~domain/text';
import {allOf, containsAll} from '../table';

const ROW = `
  SELECT serial, id, type, number, status, issueDate, dueOrValidDate,
    currencyCode, currencyDecimals, subtotalMinor, markupMinor, discountMinor,
    taxMinor, totalMinor, paidAt, sourceQuoteNumber,
    coalesce(frozenClient ->> 'name',
      (SELECT name FROM clients WHERE clients.id = clientId)) AS clientName
  FROM documents`;

const matching = search => {
  const [hasWords, ...words] = containsAll('searchKey', searchWords(search));
  const number = readNumberSearch(search);
  if (!number) {
    return [hasWords, ...words];
  }
  // The register knows where the sequence starts after a prefix that ends in a digit.
  return [
    `${hasWords} OR (
      seq = (SELECT coalesce(max(seq), ?) FROM numbers WHERE numbers.number = ?)
      AND instr(searchKey, ?))`,
    ...words,
    number.seq,
    search.trim(),
    number.lead,
  ];
};

const labelled = (label, today) => {
  const lateStatus = Object.keys(LATE_LABELS).find(
    status => LATE_LABELS[status] === label,
  );
  return lateStatus
    ? ['status = ? AND dueOrValidDate < ?', lateStatus, today]
    : ['status = ?', label];
};

// Each is in the list's order. Only the one by date holds the search key.
const indexFor = ({clientId, status, search}) => {
  if (clientId) {
    return 'documentsByClient';
  }
  return status && !search ? 'documentsByStatus' : 'documentsByDate';
};

const source = filter => {
  const {clientId, type, status, today, from, to, search, after} = filter;
  const [where, ...params] = allOf([
    clientId && ['clientId = ?', clientId],
    type && ['type = ?', type],
    status && labelled(status, today),
    from && ['issueDate >= ?', from],
    to && !after && ['issueDate <= ?', to],
    after && ['(issueDate, serial) < (?, ?)', after.issueDate, after.serial],
    search && matching(search),
  ]);
  return [`INDEXED BY ${indexFor(filter)} WHERE ${where}`, params];
};

export default connection => ({
  page: filter => {
    const [sql, params] = source(filter);
    return connection.all(
      `${ROW} ${sql} ORDER BY issueDate DESC, serial DESC LIMIT ?`,
      [...params, filter.limit],
    );
  },

  count: async filter => {
    const [sql, params] = source(filter);
    const [{count}] = await connection.all(
      `SELECT count(*) AS count FROM documents ${sql}`,
      params,
    );
    return count;
  },

  newest: limit =>
    connection.all(`${ROW} ORDER BY serial DESC LIMIT ?`, [limit]),
});
