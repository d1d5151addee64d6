import {useNavigation} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import {Keyboard} from 'react-native';
import {useDevice} from '~context/device';
import {useFeedback} from '~context/feedback';
import {useLocale} from '~context/locale';
import {failAs} from '~domain/errors';
import {signerSchema} from '~domain/schemas';
import {cleanLine} from '~domain/text';
import {useEntryForm, useFields, useSubmit} from './useEntryForm';
import {useJobs} from './useJobs';
import {useLeaveGuard} from './useLeaveGuard';

/** The pad's strokes and name. `proof` is the ref of the view to capture. */
export const useSigning = quote => {
  const navigation = useNavigation();
  const {t} = useLocale();
  const {toast} = useFeedback();
  const {capture} = useDevice();
  const {signQuote} = useJobs();
  const proof = useRef(null);
  const [strokes, setStrokes] = useState([]);
  const form = useEntryForm({schema: signerSchema, values: {signerName: ''}});
  const [submit, saving] = useSubmit(form);
  const hasName = cleanLine(useFields(form, ['signerName']).signerName) !== '';
  // Android reads a stroke from the very edge as "back", which must not wipe the pad.
  const liftGuard = useLeaveGuard(strokes.length > 0);

  const sign = async ({signerName}) => {
    const image = await capture(proof.current).catch(failAs('saveFailed'));
    await signQuote({id: quote.id, signerName, image});
    liftGuard();
    Keyboard.dismiss();
    if (!quote.markupIncluded) {
      navigation.goBack();
      toast(t('done.signed'));
    }
  };

  return {
    form,
    proof,
    strokes,
    hasName,
    saving,
    addStroke: useCallback(stroke => setStrokes(old => [...old, stroke]), []),
    clear: () => setStrokes([]),
    accept: () => submit(sign),
  };
};
