import {useNavigation} from '@react-navigation/native';
import {useAction} from './useAction';
import {useJobs} from './useJobs';

/** Returns a function that opens an empty editor, or the Paywall at the free limit. */
export const useNewDocument = () => {
  const navigation = useNavigation();
  const {checkQuoteLimit} = useJobs();
  const [run] = useAction();
  return (type, client) =>
    run(async () => {
      if (type === 'quote') {
        await checkQuoteLimit();
      }
      navigation.navigate('Editor', {type, client});
    }, false);
};
