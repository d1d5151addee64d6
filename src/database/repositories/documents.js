import {numberSearchKey} from '~domain/numbering';
import {contentSchema, partySchema} from '~domain/schemas';
import {fold} from '~domain/text';
import {decoder, inserter, jsonObject, toStored} from '../table';
import {LINE_COLUMNS} from './lines';
import {PAYMENT_COLUMNS} from './payments';
import {SIGNATURE_COLUMNS} from './signatures';

const IDENTITY = ['serial', 'id', 'type', 'number', 'seq', 'createdAt'];
const CHANGEABLE = [
  ...Object.keys(contentSchema.entries).filter(
    key => key !== 'lines' && !IDENTITY.includes(key),
  ),
  'subtotalMinor',
  'markupMinor',
  'discountMinor',
  'taxableMinor',
  'taxMinor',
  'totalMinor',
  'depositMinor',
  'status',
  'paidAt',
  'sourceQuoteId',
  'sourceQuoteNumber',
  'letterheadId',
  'frozenClient',
  'searchKey',
  'updatedAt',
];

// A whole document in one call. `client` is today's record, and `letterhead`
// and `frozenClient` are null for a draft.
const WHOLE = `
  SELECT d.*,
    (SELECT ${jsonObject('c', Object.keys(partySchema.entries))}
      FROM clients c WHERE c.id = d.clientId) AS client,
    (SELECT details FROM letterheads WHERE id = d.letterheadId) AS letterhead,
    (SELECT ${jsonObject('i', ['id', 'number'])}
      FROM documents i WHERE i.sourceQuoteId = d.id) AS invoice,
    (SELECT ${jsonObject('s', SIGNATURE_COLUMNS)}
      FROM signatures s WHERE s.documentId = d.id) AS signature,
    (SELECT json_group_array(${jsonObject('l', LINE_COLUMNS)} ORDER BY position)
      FROM lines l WHERE l.documentSerial = d.serial) AS lines,
    (SELECT json_group_array(${jsonObject('p', PAYMENT_COLUMNS)}
        ORDER BY p.paidOn, p.isDeposit DESC, p.settles, p.createdAt, p.id)
      FROM payments p WHERE p.quoteId = d.id OR p.invoiceId = d.id) AS payments
  FROM documents d`;

const decodeLine = decoder({flags: ['taxable']});
const decodePayment = decoder({flags: ['isDeposit', 'settles']});
const decodeRow = decoder({
  flags: ['endDateChosen', 'markupIncluded', 'showLabourShare', 'invoiced'],
  json: [
    'discount',
    'deposit',
    'frozenClient',
    'client',
    'letterhead',
    'invoice',
    'signature',
    'lines',
    'payments',
  ],
});
const decode = row => {
  const document = decodeRow(row);
  document?.lines.forEach(decodeLine);
  document?.payments.forEach(decodePayment);
  return document;
};

// Today's client name stands after a tab, where `moveToClient` can replace it.
const searchKeyOf = document => {
  const [current, frozen] = [document.client, document.frozenClient].map(
    party => fold(party?.name ?? ''),
  );
  const other = current === frozen ? '' : current;
  return `${numberSearchKey(document)} ${frozen}\t${other}`;
};

export default connection => {
  const insert = inserter(connection, 'documents', [
    ...IDENTITY,
    ...CHANGEABLE,
  ]);
  return {
    find: async id =>
      decode((await connection.all(`${WHOLE} WHERE d.id = ?`, [id]))[0]),

    withSerials: async (first, last) => {
      const rows = await connection.all(
        `${WHOLE} WHERE d.serial BETWEEN ? AND ?`,
        [first, last],
      );
      return rows.map(decode);
    },

    add: documents =>
      insert(
        documents.map(document => ({
          ...document,
          searchKey: searchKeyOf(document),
        })),
      ),

    update: (document, changes) => {
      const row = {
        ...changes,
        searchKey: searchKeyOf({...document, ...changes}),
      };
      const columns = CHANGEABLE.filter(column => column in row);
      return connection.run(
        `UPDATE documents SET ${columns.map(
          column => `${column} = ?`,
        )} WHERE serial = ?`,
        [...columns.map(column => toStored(row[column])), document.serial],
      );
    },

    /** Links a client's documents to `client`, or to its own new name. */
    moveToClient: (fromId, client) =>
      connection.run(
        `UPDATE documents SET clientId = ?,
           searchKey = substr(searchKey, 1, instr(searchKey, char(9))) || ?
         WHERE clientId = ?`,
        [client.id, fold(client.name), fromId],
      ),

    remove: id => connection.run('DELETE FROM documents WHERE id = ?', [id]),
  };
};
