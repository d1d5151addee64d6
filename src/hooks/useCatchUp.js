import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useStore} from 'react-redux';
import {readAgain} from '~redux/reducers/readsSlice';

// Long enough for the screen in front to finish, and short of any swipe back.
const COVERED_DELAY_MS = 400;

/** Repeats a read after each commit: at once in front, a little later when covered. */
export const useCatchUp = name => {
  const store = useStore();
  const navigation = useNavigation();

  useEffect(() => {
    let seen = store.getState().commits;
    let timer = null;
    const catchUp = () => {
      if (timer !== null) {
        clearTimeout(timer);
        timer = null;
        store.dispatch(readAgain(name));
      }
    };
    const stopWatching = store.subscribe(() => {
      if (seen !== store.getState().commits) {
        seen = store.getState().commits;
        timer ??= setTimeout(
          catchUp,
          navigation.isFocused() ? 0 : COVERED_DELAY_MS,
        );
      }
    });
    const stopListening = navigation.addListener('focus', catchUp);
    return () => {
      // Or a screen that takes this one's place would inherit the old data.
      catchUp();
      stopWatching();
      stopListening();
    };
  }, [name, navigation, store]);
};
