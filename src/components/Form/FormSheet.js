import {useFormState} from 'react-hook-form';
import {Sheet} from '~components/Common';
import {useAction} from '~hooks/useAction';
import {useConfirmDiscard} from '~hooks/useLeaveGuard';

/** A sheet that asks before what was typed into it is dropped. */
const FormSheet = ({form, onClose, ...sheet}) => {
  const {isDirty} = useFormState({control: form.control});
  const confirmDiscard = useConfirmDiscard();
  const [run] = useAction();
  const close = async () => {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  };
  return <Sheet {...sheet} hasFields onClose={() => run(close, false)} />;
};

export default FormSheet;
