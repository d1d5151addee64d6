import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import IdentityFields from '~components/Business/IdentityFields';
import MarkupDisplayField from '~components/Business/MarkupDisplayField';
import RegionFields from '~components/Business/RegionFields';
import TaxChips from '~components/Business/TaxChips';
import {
  ActionButton,
  BrandMark,
  Columns,
  Copy,
  Fold,
  LinkButton,
  Page,
  Panel,
} from '~components/Common';
import {ContactFields, RateField} from '~components/Form';
import {useLocale} from '~context/locale';
import {MARKUP, PERCENTAGE, RATES} from '~domain/numberFields';
import {splitLocale} from '~domain/region';
import {PROFILE_FIELDS, settingsPart} from '~domain/schemas';
import {usualTaxName} from '~domain/tax';
import {
  useEntryForm,
  useFields,
  useSubmit,
  useTypedNumber,
} from '~hooks/useEntryForm';
import {useJobs} from '~hooks/useJobs';
import {useKeyboardShown} from '~hooks/useKeyboardShown';
import {useSession} from '~hooks/useSession';
import {row} from '~theme';
import RateExample from './components/RateExample';

const REGION = ['currencyCode', 'locale'];
const SCHEMA = settingsPart([
  ...PROFILE_FIELDS,
  ...REGION,
  ...Object.keys(RATES),
  'markupIncluded',
]);

const Rates = ({form}) => {
  const {t, language} = useLocale();
  const region = useFields(form, REGION);
  const {country} = splitLocale(region.locale);
  const name = usualTaxName(country, language);
  return (
    <Panel>
      <Columns>
        <RateField
          form={form}
          name="taxRatePct"
          label={t('setup.taxRate', {name})}
        />
        <RateField form={form} name="markupPct" label={t('fields.markup')} />
      </Columns>
      <TaxChips form={form} country={country} />
      <RateExample
        region={region}
        taxRatePct={useTypedNumber(form, 'taxRatePct', PERCENTAGE)}
        markupPct={useTypedNumber(form, 'markupPct', MARKUP)}
      />
    </Panel>
  );
};

const SetupScreen = ({navigation}) => {
  const {t, language} = useLocale();
  const {currencyCode, locale} = useSession().detected;
  const {saveSettings} = useJobs();
  const [showsContact, setShowsContact] = useState(false);
  const form = useEntryForm({
    schema: SCHEMA,
    numbers: RATES,
    values: {name: '', currencyCode, locale, markupIncluded: false},
  });
  const [submit, saving] = useSubmit(form);

  // Nothing is saved yet, so a change of the phone's region still counts.
  const {setValue} = form;
  useEffect(() => {
    setValue('currencyCode', currencyCode);
    setValue('locale', locale);
  }, [setValue, currencyCode, locale]);

  const save = () =>
    submit(
      values =>
        saveSettings({
          ...values,
          taxName: usualTaxName(splitLocale(values.locale).country, language),
          newLogo: form.getValues('newLogo'),
        }),
      {
        onInvalid: ({address, phone, email, taxId}) =>
          (address || phone || email || taxId) && setShowsContact(true),
      },
    );

  const wordmark = !useKeyboardShown() && (
    <View style={styles.wordmark}>
      <BrandMark size={28} />
      <Copy variant="title" ink="onHeader">
        {t('app.name')}
      </Copy>
    </View>
  );

  return (
    <Page
      leading={null}
      above={wordmark}
      title={t('setup.title')}
      subtitle={t('setup.subtitle')}
      buttons={
        <ActionButton label={t('setup.save')} busy={saving} onPress={save} />
      }>
      <IdentityFields form={form} />
      <RegionFields form={form} offersTimeZone />
      <Rates form={form} />
      <Fold
        title={t('setup.contact')}
        summary={t('setup.contactHint')}
        isOpen={showsContact}
        onToggle={setShowsContact}>
        <ContactFields form={form} />
      </Fold>
      <Panel rows>
        <MarkupDisplayField form={form} />
      </Panel>
      <LinkButton
        icon="backup-restore"
        label={t('restore.title')}
        onPress={() => navigation.navigate('Restore')}
      />
    </Page>
  );
};

const styles = StyleSheet.create({
  wordmark: {...row, gap: 8},
});

export default SetupScreen;
