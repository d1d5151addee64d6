import {Notice, Panel} from '~components/Common';
import {FormPage, TextField} from '~components/Form';
import {useLocale} from '~context/locale';
import {usePreferences} from '~hooks/usePreferences';

const INPUTS = {
  paymentInstructions: {multiline: true},
  iban: {autoCapitalize: 'characters', autoCorrect: false},
  accountHolder: {autoCapitalize: 'words'},
  paymentLink: {inputMode: 'url', autoCapitalize: 'none', autoCorrect: false},
  terms: {multiline: true},
};

const PaymentScreen = () => {
  const {t} = useLocale();
  const {form, onSave} = usePreferences(Object.keys(INPUTS));
  return (
    <FormPage form={form} title={t('pages.Payment')} onSave={onSave}>
      <Panel>
        {Object.entries(INPUTS).map(([name, input]) => (
          <TextField
            key={name}
            form={form}
            name={name}
            label={t(`howToPay.label.${name}`)}
            hint={t(`howToPay.hint.${name}`)}
            {...input}
          />
        ))}
      </Panel>
      <Notice icon="lock-outline" text={t('settings.issuedStayFrozen')} />
    </FormPage>
  );
};

export default PaymentScreen;
