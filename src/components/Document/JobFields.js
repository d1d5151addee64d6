import {DayField, TextField} from '~components/Form';
import {useLocale} from '~context/locale';

/** What a document says about the job itself. */
const JobFields = ({form}) => {
  const {t} = useLocale();
  return (
    <>
      <TextField form={form} name="notes" label={t('fields.notes')} multiline />
      <DayField
        form={form}
        name="serviceDate"
        label={t('fields.serviceDate')}
        optional
      />
      <TextField
        form={form}
        name="jobAddress"
        label={t('fields.jobAddress')}
        hint={t('editor.jobAddressHint')}
        autoCapitalize="words"
      />
    </>
  );
};

export default JobFields;
