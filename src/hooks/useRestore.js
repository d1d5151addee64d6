import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {ignore} from '~domain/errors';
import {useAction} from './useAction';
import {useJobs} from './useJobs';
import {useProgress} from './useProgress';

/** `choose` checks a file and gives a `plan` or a `refusal`. `apply` carries it out. */
export const useRestore = () => {
  const navigation = useNavigation();
  const {prepareRestore, applyRestore, cancelRestore} = useJobs();
  const [run, running] = useAction();
  const [progress, withProgress] = useProgress();
  const [{plan, refusal, isDone}, setState] = useState({});
  usePreventRemove(Boolean(running), ignore);

  useEffect(
    () => () => {
      cancelRestore();
    },
    [cancelRestore],
  );

  useEffect(() => {
    if (isDone && !running) {
      navigation.reset({routes: [{name: 'Tabs'}, {name: 'Restored'}]});
    }
  }, [isDone, running, navigation]);

  const choose = () =>
    withProgress(onProgress => prepareRestore({onProgress})).then(
      found => setState({plan: found}),
      error => setState({refusal: error}),
    );

  const apply = async () => {
    await applyRestore(plan.vault);
    setState({plan, isDone: true});
  };

  return {
    plan,
    refusal,
    progress,
    running,
    choose: () => run(choose),
    apply: () => run(apply),
  };
};
