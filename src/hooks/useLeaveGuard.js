import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useFeedback} from '~context/feedback';
import {useLocale} from '~context/locale';

export const useConfirmDiscard = () => {
  const {t} = useLocale();
  const {confirm} = useFeedback();
  return (cancelLabel = t('discard.keepEditing')) =>
    confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      label: t('common.discard'),
      cancelLabel,
      isDestructive: true,
    });
};

/**
 * Asks before a screen with changes is left, by any way out. Returns a function
 * that lifts the guard, for once they are saved.
 */
export const useLeaveGuard = (hasChanges, onDiscard) => {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLifted = useRef(false);
  const isAsking = useRef(false);

  usePreventRemove(hasChanges, async ({data}) => {
    if (isLifted.current) {
      navigation.dispatch(data.action);
    } else if (!isAsking.current) {
      isAsking.current = true;
      if (await confirmDiscard()) {
        onDiscard?.();
        navigation.dispatch(data.action);
      }
      isAsking.current = false;
    }
  });

  return () => {
    isLifted.current = true;
  };
};
