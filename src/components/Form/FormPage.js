import {useNavigation} from '@react-navigation/native';
import {useFormState} from 'react-hook-form';
import {ActionButton, Page} from '~components/Common';
import {useFeedback} from '~context/feedback';
import {useLocale} from '~context/locale';
import {useAction} from '~hooks/useAction';
import {useSubmit} from '~hooks/useEntryForm';
import {useLeaveGuard} from '~hooks/useLeaveGuard';

/**
 * A page with a pinned Save, which asks before changes are dropped and closes
 * once they are saved. `onDelete` adds Delete, and resolves to whether it did.
 */
const FormPage = ({form, onSave, onDelete, ...page}) => {
  const {t} = useLocale();
  const {toast} = useFeedback();
  const navigation = useNavigation();
  const [submit, saving] = useSubmit(form);
  const [run] = useAction();
  const liftGuard = useLeaveGuard(
    useFormState({control: form.control}).isDirty,
  );

  const leave = () => {
    liftGuard();
    navigation.goBack();
  };
  const save = async value => {
    await onSave(value);
    leave();
    toast(t('done.saved'));
  };

  const buttons = (
    <>
      {onDelete && (
        <ActionButton
          kind="outline"
          label={t('common.delete')}
          onPress={() => run(async () => (await onDelete()) && leave())}
        />
      )}
      <ActionButton
        label={t('common.save')}
        busy={saving}
        onPress={() => submit(save)}
      />
    </>
  );
  return <Page {...page} buttons={buttons} />;
};

export default FormPage;
