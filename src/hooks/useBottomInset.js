import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useKeyboardShown} from './useKeyboardShown';

/** The room that the home bar needs, which is none while the keyboard covers it. */
export const useBottomInset = () => {
  const {bottom} = useSafeAreaInsets();
  return useKeyboardShown() ? 0 : bottom;
};
