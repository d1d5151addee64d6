import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

/** Opens a document by id, going back to it if it is already open. */
export const useOpenDocument = () => {
  const navigation = useNavigation();
  return useCallback(
    id => navigation.navigate('Document', {id}, {pop: true}),
    [navigation],
  );
};
