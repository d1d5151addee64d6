export const STATUS_LOOKS = {
  draft: {icon: 'pencil-outline', tone: 'grey'},
  sent: {icon: 'send-outline', tone: 'blue'},
  expired: {icon: 'timer-sand-complete', tone: 'apricot'},
  signed: {icon: 'draw', tone: 'purple'},
  declined: {icon: 'close-circle-outline', tone: 'grey'},
  unpaid: {icon: 'clock-outline', tone: 'amber'},
  overdue: {icon: 'alert-circle-outline', tone: 'red'},
  paid: {icon: 'check-circle-outline', tone: 'green'},
};

export const KIND_LOOKS = {
  labour: {icon: 'hammer-wrench', tone: 'navy'},
  materials: {icon: 'package-variant-closed', tone: 'apricot'},
};

export const TYPE_ICONS = {
  quote: 'file-document-edit-outline',
  invoice: 'receipt-text-outline',
};
