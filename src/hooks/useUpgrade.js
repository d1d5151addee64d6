import {useNavigation} from '@react-navigation/native';
import {useStore} from 'react-redux';

/** Returns a function that opens the Paywall and, once it closes, says if Pro is on. */
export const useUpgrade = () => {
  const navigation = useNavigation();
  const store = useStore();
  return () =>
    new Promise(resolve => {
      const stop = navigation.addListener('focus', () => {
        stop();
        resolve(store.getState().session.isPro);
      });
      navigation.navigate('Paywall');
    });
};
