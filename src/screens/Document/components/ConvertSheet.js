import {ActionButton, Notice} from '~components/Common';
import DateFields from '~components/Document/DateFields';
import JobFields from '~components/Document/JobFields';
import {FormSheet, TextField} from '~components/Form';
import {useFeedback} from '~context/feedback';
import {useLocale} from '~context/locale';
import {dateConflicts, startingDates} from '~domain/drafts';
import {conversionSchema, fieldsOf} from '~domain/schemas';
import {useEntryForm, useSubmit} from '~hooks/useEntryForm';
import {useJobs} from '~hooks/useJobs';
import {useOpenDocument} from '~hooks/useOpenDocument';
import {useSession} from '~hooks/useSession';
import {useUpcomingNumber} from '~hooks/useUpcomingNumber';

/** The invoice is born locked, so this is the one chance to fill in its fields. */
const ConvertSheet = ({quote, onClose}) => {
  const {t, format, today} = useLocale();
  const {toast} = useFeedback();
  const {settings} = useSession();
  const {convertQuote} = useJobs();
  const openDocument = useOpenDocument();
  const form = useEntryForm({
    schema: conversionSchema,
    conflicts: dateConflicts,
    values: fieldsOf(conversionSchema, {
      ...quote,
      ...startingDates('invoice', settings, today),
      clientAddress: '',
      clientTaxId: '',
    }),
  });
  const [submit, saving] = useSubmit(form);
  const upcoming = useUpcomingNumber(form, 'invoice');

  const convert = async values => {
    const {id, number} = await convertQuote({...values, id: quote.id});
    onClose();
    openDocument(id);
    toast(t('done.savedAs', {number}));
  };

  return (
    <FormSheet
      form={form}
      title={t('actions.convert')}
      onClose={onClose}
      buttons={
        <ActionButton
          label={t('convert.create')}
          busy={saving}
          onPress={() => submit(convert)}
        />
      }>
      <Notice
        icon="lock-outline"
        text={t('convert.summary', {
          number: upcoming,
          total: format.money(quote.totalMinor, quote),
        })}
      />
      <DateFields form={form} type="invoice" />
      {!quote.client.address && (
        <TextField
          form={form}
          name="clientAddress"
          label={t('convert.clientAddress')}
          autoCapitalize="words"
          multiline
        />
      )}
      <JobFields form={form} />
      {!quote.client.taxId && (
        <TextField
          form={form}
          name="clientTaxId"
          label={t('convert.clientTaxId')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
    </FormSheet>
  );
};

export default ConvertSheet;
