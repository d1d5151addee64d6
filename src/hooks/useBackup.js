import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useFeedback} from '~context/feedback';
import {useLocale} from '~context/locale';
import {ignore} from '~domain/errors';
import {wentThrough} from '~domain/shareOutcome';
import {useAction} from './useAction';
import {useJobs} from './useJobs';
import {useProgress} from './useProgress';

export const useBackup = () => {
  const navigation = useNavigation();
  const {t} = useLocale();
  const {confirm, toast} = useFeedback();
  const jobs = useJobs();
  const [run, running] = useAction();
  const [progress, withProgress] = useProgress();
  // Both jobs hold the database, so any other screen would only wait.
  usePreventRemove(progress !== null || running === 'reverse', ignore);

  const confirmSaved = () =>
    confirm({
      icon: 'content-save-check-outline',
      title: t('backup.wasItSaved'),
      message: t('backup.onlyCountsElsewhere'),
      label: t('backup.itWasSaved'),
      cancelLabel: t('common.notYet'),
    });

  const backUp = async () => {
    const file = await withProgress(onProgress =>
      jobs.makeBackup({onProgress}),
    );
    const outcome = await jobs.shareZip(file);
    if (await wentThrough(outcome, confirmSaved)) {
      await jobs.noteBackup(file.createdAt);
      toast(t('done.backedUp'));
    }
  };

  const reverse = async direction => {
    const isSure = await confirm({
      icon: 'swap-horizontal',
      title: t(`backup.reverse.${direction}`),
      message: t('backup.swapExplained'),
      label: t('backup.swap'),
    });
    if (isSure) {
      await jobs.undoRestore();
      navigation.navigate('Restored');
    }
  };

  return {
    progress,
    running,
    backUp: () => run(backUp, 'backUp'),
    reverse: direction => run(() => reverse(direction), 'reverse'),
  };
};
