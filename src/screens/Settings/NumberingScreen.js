import {useNavigation} from '@react-navigation/native';
import {
  AwaitingPage,
  Columns,
  Copy,
  ListRow,
  Notice,
  Panel,
  SectionTitle,
  ToggleRow,
} from '~components/Common';
import {FormPage, NumberField, TextField, ToggleField} from '~components/Form';
import {useLocale} from '~context/locale';
import {yearOf} from '~domain/dates';
import {NEXT_NUMBER} from '~domain/numberFields';
import {cleanPrefix, formatNumber, hasYear, withYear} from '~domain/numbering';
import {numberingSchema} from '~domain/schemas';
import {TYPES} from '~domain/status';
import {
  fillIn,
  useEntryForm,
  useFields,
  useTypedNumber,
} from '~hooks/useEntryForm';
import {useJobs} from '~hooks/useJobs';
import {useRead} from '~hooks/useRead';

const Series = ({form, type}) => {
  const {t, today} = useLocale();
  const name = `${type}Prefix`;
  const prefix = cleanPrefix(useFields(form, [name])[name]);
  const seq = useTypedNumber(form, `${type}NextSeq`, NEXT_NUMBER);
  const number = seq ? formatNumber({prefix, seq, year: yearOf(today)}) : '…';
  return (
    <>
      <SectionTitle title={t(`types.${type}`)} />
      <Panel>
        <Columns>
          <TextField
            form={form}
            name={name}
            label={t(`numbering.prefix.${type}`)}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <NumberField
            form={form}
            name={`${type}NextSeq`}
            label={t(`numbering.next.${type}`)}
            whole
          />
        </Columns>
        <Notice text={t(`numbering.preview.${type}`, {number})} />
        <ToggleRow
          label={t('numbering.withYear')}
          value={hasYear(prefix)}
          onChange={wanted => fillIn(form, {[name]: withYear(prefix, wanted)})}
        />
        {hasYear(prefix) && (
          <ToggleField
            form={form}
            name={`${type}RestartsYearly`}
            label={t('numbering.restart')}
          />
        )}
      </Panel>
    </>
  );
};

const NumberingForm = ({numbering}) => {
  const {t} = useLocale();
  const navigation = useNavigation();
  const {saveNumbering} = useJobs();
  const form = useEntryForm({
    schema: numberingSchema,
    numbers: {quoteNextSeq: NEXT_NUMBER, invoiceNextSeq: NEXT_NUMBER},
    values: numbering,
  });
  return (
    <FormPage form={form} title={t('pages.Numbering')} onSave={saveNumbering}>
      {TYPES.map(type => (
        <Series key={type} form={form} type={type} />
      ))}
      <Copy variant="caption" ink="muted">
        {t('numbering.explained')}
      </Copy>
      <Panel rows>
        <ListRow
          icon="format-list-numbered"
          title={t('register.title')}
          subtitle={t('register.hint')}
          mark="chevron-right"
          onPress={() => navigation.navigate('Register')}
        />
      </Panel>
    </FormPage>
  );
};

const NumberingScreen = () => {
  const {t, today} = useLocale();
  const read = useRead('numbering', yearOf(today));
  return read.data ? (
    <NumberingForm numbering={read.data} />
  ) : (
    <AwaitingPage title={t('pages.Numbering')} read={read} />
  );
};

export default NumberingScreen;
