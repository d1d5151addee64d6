import {useRef, useState} from 'react';
import {useFeedback} from '~context/feedback';
import {useLocale} from '~context/locale';
import {useErrorText} from './useErrorText';
import {useUpgrade} from './useUpgrade';

const WORTH_RETRYING = [
  'saveFailed',
  'readFailed',
  'pdfFailed',
  'fileFailed',
  'shareFailed',
];

/**
 * Returns `[run, running]`. `run(task, name)` ignores taps while a task runs,
 * says why one failed, and offers another try. At the free limit it opens the
 * Paywall, and carries on after a purchase. `running` is the task's name.
 */
export const useAction = () => {
  const {t} = useLocale();
  const {ask} = useFeedback();
  const errorText = useErrorText();
  const upgrade = useUpgrade();
  const isRunning = useRef(false);
  const [running, setRunning] = useState(false);

  const wantsAnotherTry = error => {
    if (error.code === 'quoteLimit') {
      return upgrade();
    }
    const close = {label: t('common.close')};
    const retry = {label: t('common.retry'), value: true, kind: 'primary'};
    return ask({
      icon: 'alert-circle-outline',
      tone: 'red',
      title: errorText(error),
      choices: WORTH_RETRYING.includes(error.code) ? [retry, close] : [close],
    });
  };

  const run = async (task, name = true) => {
    if (isRunning.current) {
      return;
    }
    let failure;
    isRunning.current = true;
    setRunning(name);
    try {
      await task();
    } catch (error) {
      failure = error;
    }
    isRunning.current = false;
    setRunning(false);
    if (failure && (await wantsAnotherTry(failure))) {
      await run(task, name);
    }
  };

  return [run, running];
};
