import {StackActions, useNavigation} from '@react-navigation/native';
import {useCallback, useEffect, useRef, useState} from 'react';
import {Keyboard} from 'react-native';
import {useFeedback} from '~context/feedback';
import {useLocale} from '~context/locale';
import {
  editorFields,
  priceEditor,
  PRICING_FIELDS,
  readEditor,
} from '~domain/editorForm';
import {ensure} from '~domain/errors';
import {ensureComplete} from '~domain/status';
import {useEditorLines} from './useEditorLines';
import {useFields, useSubmit, useTypedForm} from './useEntryForm';
import {useJobs} from './useJobs';
import {useKeptWork} from './useKeptWork';
import {useLeaveGuard} from './useLeaveGuard';

/** The draft's rates and totals, as far as they are typed. */
export const usePricing = (form, lines) => {
  const {locale} = useLocale();
  return priceEditor(useFields(form, PRICING_FIELDS), lines, locale);
};

/** Holds a `draft` while it is edited, or unsaved `work` that is being continued. */
export const useEditor = ({draft, work}) => {
  const navigation = useNavigation();
  const {t, locale} = useLocale();
  const {toast} = useFeedback();
  const {saveDraft} = useJobs();
  const [start] = useState(
    () => work ?? {fields: editorFields(draft, locale), lines: draft.lines},
  );
  const items = useEditorLines({
    initial: start.lines,
    initiallyOpened: start.opened,
    currencyCode: start.fields.currencyCode,
  });
  const {lines, opened} = items;
  const form = useTypedForm({
    initial: start.fields,
    read: fields => readEditor(fields, lines, locale),
  });
  const [submit, saving] = useSubmit(form);
  const [showsDetails, setShowsDetails] = useState(false);

  const hasChanges =
    form.formState.isDirty || lines !== start.lines || Boolean(work);
  const typedLine = useRef(start.opened?.typed);
  const kept = useKeptWork(start.fields.id, () => {
    const typed = typedLine.current;
    const halfTyped = opened && opened.line.id === typed?.id;
    return hasChanges || halfTyped
      ? {
          fields: form.getValues(),
          lines,
          opened: halfTyped ? {...opened, typed} : null,
        }
      : null;
  });
  const liftGuard = useLeaveGuard(hasChanges, kept.abandon);

  const {subscribe} = form;
  useEffect(
    () => subscribe({formState: {values: true}, callback: kept.noteChange}),
    [subscribe, kept],
  );
  useEffect(() => kept.noteChange(), [kept, lines, opened]);
  const noteTypedLine = useCallback(
    typed => {
      typedLine.current = typed;
      kept.noteChange();
    },
    [kept],
  );

  const store = async (value, thenSign) => {
    if (thenSign) {
      ensureComplete({lines, clientId: value.clientId ?? value.clientName});
    }
    const {id, number} = await kept.endWith(() => saveDraft(value));
    liftGuard();
    Keyboard.dismiss();
    navigation.popTo('Document', {id});
    if (thenSign) {
      navigation.dispatch(StackActions.push('Signature', {id}));
    } else {
      toast(t('done.savedAs', {number}));
    }
  };

  const onInvalid = errors => {
    ensure(!errors.lines, errors.lines?.type);
    setShowsDetails(shown => shown || !errors.clientName);
  };

  return {
    form,
    items,
    noteTypedLine,
    showsDetails,
    setShowsDetails,
    saving,
    /** `name` is 'save', or 'sign' to go on to the signature pad. */
    save: name =>
      submit(value => store(value, name === 'sign'), {name, onInvalid}),
  };
};
