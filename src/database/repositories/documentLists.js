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

const NEWEST_FIRST = 'ORDER BY issueDate DESC, serial DESC';

const matching = async (connection, search) => {
  const [hasWords, ...words] = containsAll('searchKey', searchWords(search));
  const typed = readNumberSearch(search);
  if (!typed) {
    return [hasWords, ...words];
  }
  // Only the register knows where the sequence starts after a prefix such as "2027".
  const [{seq} = typed] = await connection.all(
    'SELECT seq FROM numbers WHERE number = ?',
    [search.trim()],
  );
  return [
    `${hasWords} OR (seq = ? AND instr(searchKey, ?))`,
    ...words,
    seq,
    typed.lead,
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

const source = async (connection, filter) => {
  const {clientId, type, status, today, from, to, search, after} = filter;
  const [where, ...params] = allOf([
    clientId && ['clientId = ?', clientId],
    type && ['type = ?', type],
    status && labelled(status, today),
    from && ['issueDate >= ?', from],
    to && !after && ['issueDate <= ?', to],
    after && ['(issueDate, serial) < (?, ?)', after.issueDate, after.serial],
    search && (await matching(connection, search)),
  ]);
  return [`documents INDEXED BY ${indexFor(filter)} WHERE ${where}`, params];
};

export default connection => ({
  page: async filter => {
    const [from, params] = await source(connection, filter);
    return connection.all(
      `${ROW} WHERE serial IN (SELECT serial FROM ${from} ${NEWEST_FIRST} LIMIT ?)
       ${NEWEST_FIRST}`,
      [...params, filter.limit],
    );
  },

  count: async filter => {
    const [from, params] = await source(connection, filter);
    const [{count}] = await connection.all(
      `SELECT count(*) AS count FROM ${from}`,
      params,
    );
    return count;
  },

  newest: limit =>
    connection.all(`${ROW} ORDER BY serial DESC LIMIT ?`, [limit]),
});
