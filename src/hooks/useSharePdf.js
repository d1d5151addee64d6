import {useFeedback} from '~context/feedback';
import {useLocale} from '~context/locale';
import {wentThrough} from '~domain/shareOutcome';
import {can} from '~domain/status';
import {useJobs} from './useJobs';

/** Returns a task that shares a document's PDF. A draft that went out is issued. */
export const useSharePdf = () => {
  const {t} = useLocale();
  const {confirm, toast} = useFeedback();
  const {sharePdf, issueDocument} = useJobs();

  const confirmSent = ({type, number}) =>
    confirm({
      icon: 'send-outline',
      title: t('share.wasItSent', {number}),
      message: t('share.locks'),
      label: t(`actions.issue.${type}`),
      cancelLabel: t('common.notYet'),
    });

  return async document => {
    const outcome = await sharePdf(document.id);
    const wentOut =
      can(document, 'issue') &&
      (await wentThrough(outcome, () => confirmSent(document)));
    if (wentOut) {
      await issueDocument(document.id);
      toast(t(`done.issued.${document.type}`));
    }
  };
};
