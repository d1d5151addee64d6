import {STATUSES} from '~domain/status';
import {decoder} from '../table';

const PAID = "status = 'paid'";
const PENDING = "status IN ('sent', 'signed', 'unpaid') AND NOT invoiced";

const sum = (column, condition) =>
  `coalesce(sum(${column}) FILTER (WHERE ${condition}), 0)`;

const group = condition => `json_object(
  'totalMinor', ${sum('totalMinor', `${condition} AND currencyCode = ?1`)},
  'receivedMinor', ${sum(
    'receivedMinor',
    `${condition} AND currencyCode = ?1`,
  )},
  'count', ${sum('count', `${condition} AND currencyCode = ?1`)},
  'inOtherCurrencies', ${sum('count', `${condition} AND currencyCode <> ?1`)})`;

const DASHBOARD = `
  SELECT ${group(PAID)} AS paid, ${group(PENDING)} AS pending,
    json_object(${STATUSES.map(
      status => `'${status}', ${sum('count', `status = '${status}'`)}`,
    )}) AS byStatus,
    ${sum('count', "type = 'quote'")} AS quoteCount,
    (SELECT coalesce(sum(totalMinor - receivedMinor), 0)
      FROM documents INDEXED BY unpaidByDueDate
      WHERE status = 'unpaid' AND currencyCode = ?1 AND dueOrValidDate < ?2
    ) AS overdueMinor
  FROM tallies`;

const decodeDashboard = decoder({json: ['paid', 'pending', 'byStatus']});
const decodeCounts = decoder({flags: ['isPro']});

export default connection => ({
  dashboard: async ({currencyCode, today}) => {
    const [row] = await connection.all(DASHBOARD, [currencyCode, today]);
    return decodeDashboard(row);
  },

  counts: async () => {
    const [row] = await connection.all(
      `SELECT ${sum('count', "type = 'quote'")} AS quoteCount,
         ${sum('count', "type = 'invoice'")} AS invoiceCount,
         (SELECT isPro FROM entitlement) AS isPro
       FROM tallies`,
    );
    return decodeCounts(row);
  },

  /** For each currency: a client's documents, and the balance that they owe. */
  forClient: clientId =>
    connection.all(
      `SELECT currencyCode, currencyDecimals, count(*) AS count,
         ${sum('totalMinor - receivedMinor', "status = 'unpaid'")} AS owedMinor
       FROM documents WHERE clientId = ? GROUP BY 1, 2`,
      [clientId],
    ),
});
