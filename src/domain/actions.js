// Which actions a document's screen offers, and which of them are in front.
import {can, statusLabel} from './status';

const ALWAYS = ['preview', 'share', 'duplicate', 'remove'];
const IN_MENU_ORDER = [
  'edit',
  'preview',
  'share',
  'sign',
  'issue',
  'convert',
  'markPaid',
  'addPayment',
  'markUnpaid',
  'revise',
  'decline',
  'updateDetails',
  'duplicate',
  'remove',
];

/** The likeliest next action comes last, nearest the thumb. */
const likelyActions = (document, today) => {
  if (!document.clientId || document.lines.length === 0) {
    return ['edit'];
  }
  if (statusLabel(document, today) === 'overdue') {
    return ['remind', 'markPaid'];
  }
  if (document.invoiced) {
    return ['share', 'viewInvoice'];
  }
  if (document.status === 'declined') {
    return ['share', 'duplicate'];
  }
  const next = ['sign', 'issue', 'convert', 'markPaid'].find(action =>
    can(document, action),
  );
  return next ? ['share', next] : ['share'];
};

export const actionsFor = (document, today) => {
  const front = likelyActions(document, today);
  const others = IN_MENU_ORDER.filter(
    action =>
      !front.includes(action) &&
      (ALWAYS.includes(action) || can(document, action)),
  );
  return {front, others};
};
