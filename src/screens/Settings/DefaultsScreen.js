import MarkupDisplayField from '~components/Business/MarkupDisplayField';
import {Columns, Panel, SectionTitle} from '~components/Common';
import {FormPage, NumberField, RateField, ToggleField} from '~components/Form';
import {useLocale} from '~context/locale';
import {MARKUP, TERMS_DAYS, VALIDITY_DAYS} from '~domain/numberFields';
import {useFields, useTypedNumber} from '~hooks/useEntryForm';
import {usePreferences} from '~hooks/usePreferences';
import ExampleQuote from './components/ExampleQuote';

const CHOICES = ['markupIncluded', 'showLabourShare'];
const DAYS = {quoteValidityDays: VALIDITY_DAYS, paymentTermsDays: TERMS_DAYS};

const DefaultsScreen = () => {
  const {t} = useLocale();
  const {form, onSave} = usePreferences(CHOICES, {markupPct: MARKUP, ...DAYS});
  const changes = {
    ...useFields(form, CHOICES),
    markupPct: useTypedNumber(form, 'markupPct', MARKUP) ?? '0',
    quoteValidityDays:
      useTypedNumber(form, 'quoteValidityDays', VALIDITY_DAYS) ?? 0,
  };
  return (
    <FormPage form={form} title={t('pages.Defaults')} onSave={onSave}>
      <Panel>
        <RateField
          form={form}
          name="markupPct"
          label={t('fields.markup')}
          hint={t('markup.hint')}
        />
        <MarkupDisplayField form={form} />
      </Panel>
      <Panel>
        <Columns>
          {Object.keys(DAYS).map(name => (
            <NumberField
              key={name}
              form={form}
              name={name}
              label={t(`defaults.${name}`)}
              suffix={t('settings.days')}
              whole
            />
          ))}
        </Columns>
        <ToggleField
          form={form}
          name="showLabourShare"
          label={t('fields.showLabourShare')}
        />
      </Panel>
      <SectionTitle title={t('settings.example')} />
      <ExampleQuote changes={changes} />
    </FormPage>
  );
};

export default DefaultsScreen;
