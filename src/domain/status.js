import {ensure} from './errors';

export const TYPES = ['quote', 'invoice'];
const STATUSES_OF = {
  quote: ['draft', 'sent', 'signed', 'declined'],
  invoice: ['draft', 'unpaid', 'paid'],
};
export const STATUSES = [...new Set(Object.values(STATUSES_OF).flat())];
/** What a document is called once its end date has passed. */
export const LATE_LABELS = {sent: 'expired', unpaid: 'overdue'};

/** Every status and late label that a type can have, or that any can. */
export const labelsOf = type =>
  (STATUSES_OF[type] ?? STATUSES)
    .flatMap(status => [status, LATE_LABELS[status]])
    .filter(Boolean);

export const balanceOf = document =>
  document.totalMinor - document.receivedMinor;

const ALLOWED = {
  edit: ({status}) => status === 'draft',
  issue: ({status}) => status === 'draft',
  sign: ({type, status}) =>
    type === 'quote' && (status === 'draft' || status === 'sent'),
  decline: ({status}) => status === 'sent',
  revise: ({status}) => status === 'sent',
  updateDetails: ({status}) => status === 'sent' || status === 'unpaid',
  convert: ({status, invoiced}) => status === 'signed' && !invoiced,
  addPayment: document =>
    (ALLOWED.convert(document) || document.status === 'unpaid') &&
    balanceOf(document) > 0,
  markPaid: ({status}) => status === 'unpaid',
  markUnpaid: ({status}) => status === 'paid',
};

export const can = (document, action) => ALLOWED[action](document);

export const ensureCan = (document, action) =>
  ensure(can(document, action), action === 'edit' ? 'locked' : 'wrongStatus');

/** Every way out of draft passes through here. */
export const ensureComplete = ({clientId, lines}) => {
  ensure(clientId || lines.length > 0, 'needsClientAndLines');
  ensure(clientId, 'needsClient');
  ensure(lines.length > 0, 'needsLines');
};

/** The status that a document has once it has gone to the client. */
export const issuedStatus = ({type, status}) => {
  if (status !== 'draft') {
    return status;
  }
  return type === 'quote' ? 'sent' : 'unpaid';
};

export const isPastEnd = (document, today) => document.dueOrValidDate < today;

export const statusLabel = (document, today) =>
  (isPastEnd(document, today) && LATE_LABELS[document.status]) ||
  document.status;

/** False for an invoice that was simply marked paid in one go. */
export const listsPayments = ({payments, totalMinor}) =>
  payments.some(
    payment =>
      payment.isDeposit || payment.note || payment.amountMinor !== totalMinor,
  );
