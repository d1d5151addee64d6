import {useNavigation} from '@react-navigation/native';
import {useFeedback} from '~context/feedback';
import {useLocale} from '~context/locale';
import {ensureComplete} from '~domain/status';
import {useAction} from './useAction';
import {useJobs} from './useJobs';
import {useOpenDocument} from './useOpenDocument';
import {useSharePdf} from './useSharePdf';

/** What deleting a document loses, and what it leaves, in a few sentences. */
const deletionWarning = (document, t) => {
  const losesPayments = document.payments.some(
    payment => !payment.quoteId || !payment.invoiceId,
  );
  return [
    t('deletion.lines', {count: document.lines.length}),
    document.signature && t('deletion.signature'),
    losesPayments && t('deletion.payments'),
    document.invoice &&
      t('deletion.invoiceStays', {number: document.invoice.number}),
    document.sourceQuoteId &&
      t('deletion.quoteReopens', {number: document.sourceQuoteNumber}),
    t('deletion.number'),
  ]
    .filter(Boolean)
    .join(' ');
};

/** Returns `[perform, running]` for the actions that domain/actions.js names. */
export const useDocumentActions = (document, openSheet) => {
  const navigation = useNavigation();
  const {t} = useLocale();
  const {ask, confirm, toast} = useFeedback();
  const jobs = useJobs();
  const sharePdf = useSharePdf();
  const openDocument = useOpenDocument();
  const [run, running] = useAction();
  const {id, type, number, status} = document;

  const change = async (job, message) => {
    await job(id);
    toast(message);
  };

  const duplicate = async declineOriginal => {
    const copy = await jobs.duplicateDocument({id, declineOriginal});
    navigation.navigate('Editor', {id: copy.id});
    toast(t('done.savedAs', {number: copy.number}));
  };

  const revise = async () => {
    await jobs.checkQuoteLimit();
    const choice = await ask({
      icon: 'file-replace-outline',
      title: t('revision.title', {number}),
      message: t('revision.message'),
      choices: [
        {label: t('revision.decline'), value: 'decline', kind: 'primary'},
        {label: t('revision.keep'), value: 'keep'},
        {label: t('common.cancel')},
      ],
    });
    if (choice) {
      await duplicate(choice === 'decline');
    }
  };

  const decline = async () => {
    const isSure = await confirm({
      icon: 'close-circle-outline',
      title: t('decline.title', {number}),
      message: t('decline.message'),
      label: t('actions.decline'),
    });
    if (isSure) {
      await change(jobs.declineQuote, t('done.declined'));
    }
  };

  const remove = async () => {
    const isRecord = status === 'signed' || status === 'paid';
    const choice = await ask({
      icon: 'trash-can-outline',
      tone: 'red',
      title: t('deletion.title', {name: number}),
      message: deletionWarning(document, t),
      choices: [
        isRecord && {label: t('deletion.shareFirst'), value: 'share'},
        {label: t('common.delete'), value: 'delete', kind: 'danger'},
        {label: t('common.cancel')},
      ].filter(Boolean),
    });
    if (choice === 'share') {
      await sharePdf(document);
      await remove();
    } else if (choice === 'delete') {
      await change(jobs.deleteDocument, t('done.deleted', {name: number}));
      navigation.goBack();
    }
  };

  const tasks = {
    edit: () => navigation.navigate('Editor', {id}),
    sign: () => {
      ensureComplete(document);
      navigation.navigate('Signature', {id});
    },
    preview: () => navigation.navigate('Preview', {id}),
    share: () => sharePdf(document),
    issue: () => change(jobs.issueDocument, t(`done.issued.${type}`)),
    convert: () => openSheet({name: 'convert'}),
    viewInvoice: () => openDocument(document.invoice.id),
    addPayment: () => openSheet({name: 'payment'}),
    markPaid: () => change(jobs.markPaid, t('done.paid')),
    markUnpaid: () => change(jobs.markUnpaid, t('done.unpaid')),
    remind: () => jobs.sendReminder(id),
    updateDetails: () => change(jobs.updateDetails, t('done.detailsUpdated')),
    duplicate: () => duplicate(false),
    revise,
    decline,
    remove,
  };

  return [action => run(tasks[action], action), running];
};
