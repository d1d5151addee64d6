import {View} from 'react-native';
import TaxChips from '~components/Business/TaxChips';
import {Columns, Notice, Panel, SectionTitle} from '~components/Common';
import {FormPage, RateField, TextField, ToggleField} from '~components/Form';
import {useLocale} from '~context/locale';
import {PERCENTAGE} from '~domain/numberFields';
import {splitLocale} from '~domain/region';
import {KINDS} from '~domain/schemas';
import {useFields, useTypedNumber} from '~hooks/useEntryForm';
import {usePreferences} from '~hooks/usePreferences';
import ExampleQuote from './components/ExampleQuote';

const SHOWN = ['taxName', 'labourTaxable', 'materialsTaxable', 'exemptionNote'];

const TaxScreen = () => {
  const {t, locale} = useLocale();
  const {form, onSave} = usePreferences(SHOWN, {taxRatePct: PERCENTAGE});
  const changes = {
    ...useFields(form, SHOWN),
    taxRatePct: useTypedNumber(form, 'taxRatePct', PERCENTAGE) ?? '0',
  };
  return (
    <FormPage form={form} title={t('pages.Tax')} onSave={onSave}>
      <Panel>
        <Columns>
          <RateField
            form={form}
            name="taxRatePct"
            label={t('fields.taxRate')}
          />
          <TextField
            form={form}
            name="taxName"
            label={t('tax.name')}
            required
          />
        </Columns>
        <TaxChips form={form} country={splitLocale(locale).country} />
        <Notice icon="lock-outline" text={t('tax.onlyNew')} />
        <View>
          {KINDS.map(kind => (
            <ToggleField
              key={kind}
              form={form}
              name={`${kind}Taxable`}
              label={t(`tax.startsTaxable.${kind}`)}
            />
          ))}
        </View>
      </Panel>
      <SectionTitle title={t('settings.example')} />
      <ExampleQuote changes={changes} />
      <Panel>
        <TextField
          form={form}
          name="exemptionNote"
          label={t('tax.exemptionNote')}
          hint={t('tax.exemptionHint')}
          multiline
        />
      </Panel>
    </FormPage>
  );
};

export default TaxScreen;
