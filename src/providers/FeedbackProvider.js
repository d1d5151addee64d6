import {useEffect, useMemo, useState} from 'react';
import {AccessibilityInfo, Keyboard} from 'react-native';
import {Dialog, Toast} from '~components/Common';
import {FeedbackContext} from '~context/feedback';
import {useLocale} from '~context/locale';

const TOAST_MS = 2600;

/** Hosts the toast, and the dialogs, which wait their turn. */
const FeedbackProvider = ({children}) => {
  const {t} = useLocale();
  const [questions, setQuestions] = useState([]);
  const [notice, setNotice] = useState(null);

  const feedback = useMemo(() => {
    /** Resolves to the chosen `value`, or to undefined if it is dismissed. */
    const ask = question =>
      new Promise(resolve => {
        Keyboard.dismiss();
        setQuestions(waiting => [...waiting, {...question, resolve}]);
      });
    const confirm = ({label, cancelLabel, isDestructive, ...question}) =>
      ask({
        ...(isDestructive && {icon: 'trash-can-outline', tone: 'red'}),
        ...question,
        choices: [
          {label, value: true, kind: isDestructive ? 'danger' : 'primary'},
          {label: cancelLabel ?? t('common.cancel')},
        ],
      });
    const toast = message => {
      AccessibilityInfo.announceForAccessibility(message);
      setNotice({message});
    };
    return {ask, confirm, toast};
  }, [t]);

  useEffect(() => {
    const timer = notice && setTimeout(() => setNotice(null), TOAST_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  const [question] = questions;
  const answer = value => {
    setQuestions(waiting => waiting.filter(other => other !== question));
    question.resolve(value);
  };

  return (
    <FeedbackContext value={feedback}>
      {children}
      {notice && <Toast key={notice.message} message={notice.message} />}
      {question && <Dialog {...question} onAnswer={answer} />}
    </FeedbackContext>
  );
};

export default FeedbackProvider;
