const ICONS = {
  edit: 'pencil-outline',
  preview: 'file-eye-outline',
  share: 'share-variant-outline',
  sign: 'draw',
  issue: 'send-outline',
  addPayment: 'cash-plus',
  markPaid: 'check',
  markUnpaid: 'undo',
  revise: 'file-replace-outline',
  decline: 'close-circle-outline',
  updateDetails: 'refresh',
  duplicate: 'content-copy',
  remove: 'trash-can-outline',
};
const NAMED_BY_TYPE = ['issue', 'addPayment'];

/** An action's label and, if it has one, its icon. */
export const actionLook = (action, {type}, t) => ({
  icon: ICONS[action],
  label: NAMED_BY_TYPE.includes(action)
    ? t(`actions.${action}.${type}`)
    : t(`actions.${action}`),
});
