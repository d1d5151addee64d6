import {dayOf} from '~domain/dates';
import {ensure} from '~domain/errors';
import {newId} from '~domain/ids';
import {accept, paymentSchema} from '~domain/schemas';
import {balanceOf, ensureCan} from '~domain/status';
import {requireDocument} from './documentSteps';

/**
 * An invoice is paid while its payments cover it, as of the latest of them.
 * `changedId` is the payment that was just added or corrected.
 */
export const settle = async (repositories, invoiceId, changedId, now) => {
  const invoice = await repositories.documents.find(invoiceId);
  const days = invoice.payments.map(payment => payment.paidOn).sort();
  const covered = days.length > 0 && balanceOf(invoice) === 0;
  const status = covered ? 'paid' : 'unpaid';
  if (status !== invoice.status) {
    await repositories.payments.markSettling(
      invoiceId,
      covered ? changedId : null,
    );
  }
  await repositories.documents.update(invoice, {
    status,
    paidAt: covered ? days.pop() : null,
    updatedAt: now,
  });
};

/** Runs `change`, which returns the id of any payment it wrote, then settles. */
const changePayments = ({database}, documentId, change) =>
  database.write(async (repositories, now) => {
    const document = await requireDocument(repositories, documentId);
    const changedId = await change(repositories.payments, document, now);
    const invoice = document.type === 'invoice' ? document : document.invoice;
    if (invoice) {
      await settle(repositories, invoice.id, changedId ?? null, now);
    }
  });

const addPayment = async (payments, document, payment, now) => {
  const isDeposit = document.type === 'quote';
  const owner = isDeposit ? {quoteId: document.id} : {invoiceId: document.id};
  await payments.add([
    {...payment, ...owner, isDeposit, settles: false, createdAt: now},
  ]);
  return payment.id;
};

/** Adds a payment or a deposit, or corrects the one that has this id. */
export const savePayment = (app, {documentId, ...input}) =>
  changePayments(app, documentId, async (payments, document, now) => {
    const payment = accept(paymentSchema, input);
    const stored = document.payments.find(({id}) => id === payment.id);
    const room = balanceOf(document) + (stored?.amountMinor ?? 0);
    const field = 'amountMinor';
    ensure(payment.amountMinor <= room, 'overpaid', {field});
    ensure(payment.amountMinor > 0 || room === 0, 'zeroPayment', {field});
    if (stored) {
      await payments.correct(payment);
      return payment.id;
    }
    ensureCan(document, 'addPayment');
    return addPayment(payments, document, payment, now);
  });

export const removePayment = (app, {documentId, id}) =>
  changePayments(app, documentId, async (payments, document) => {
    ensure(
      document.payments.some(payment => payment.id === id),
      'notFound',
    );
    await payments.remove(id);
  });

export const markPaid = (app, invoiceId) =>
  changePayments(app, invoiceId, (payments, invoice, now) => {
    if (invoice.status === 'paid') {
      return null;
    }
    ensureCan(invoice, 'markPaid');
    const payment = {
      id: newId(),
      amountMinor: balanceOf(invoice),
      paidOn: dayOf(app.device.clock.now()),
    };
    return addPayment(payments, invoice, payment, now);
  });

export const markUnpaid = (app, invoiceId) =>
  changePayments(app, invoiceId, async (payments, invoice) => {
    ensureCan(invoice, 'markUnpaid');
    const settling = invoice.payments.find(payment => payment.settles);
    ensure(settling, 'paidByDeposit');
    await payments.remove(settling.id);
  });
