import {inserter} from '../table';

export const PAYMENT_COLUMNS = [
  'id',
  'quoteId',
  'invoiceId',
  'amountMinor',
  'paidOn',
  'note',
  'isDeposit',
  'settles',
  'createdAt',
];

export default connection => ({
  add: inserter(connection, 'payments', PAYMENT_COLUMNS),

  correct: ({id, amountMinor, paidOn, note}) =>
    connection.run(
      'UPDATE payments SET amountMinor = ?, paidOn = ?, note = ? WHERE id = ?',
      [amountMinor, paidOn, note, id],
    ),

  carryDeposits: (quoteId, invoiceId) =>
    connection.run('UPDATE payments SET invoiceId = ? WHERE quoteId = ?', [
      invoiceId,
      quoteId,
    ]),

  /** Marks the payment that "Mark unpaid" undoes, which is never a deposit. */
  markSettling: (invoiceId, paymentId) =>
    connection.run(
      'UPDATE payments SET settles = (id IS ? AND NOT isDeposit) WHERE invoiceId = ?',
      [paymentId, invoiceId],
    ),

  remove: id => connection.run('DELETE FROM payments WHERE id = ?', [id]),

  /** Leaves a deposit that the document shares with its quote or invoice. */
  removeOwnedBy: documentId =>
    connection.run(
      `DELETE FROM payments WHERE (invoiceId = ?1 OR quoteId = ?1)
       AND (+quoteId IS NULL OR +invoiceId IS NULL)`,
      [documentId],
    ),
});
