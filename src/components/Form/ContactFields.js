import {useLocale} from '~context/locale';
import TextField from './TextField';

/** The details that a business and a client both have. */
const ContactFields = ({form}) => {
  const {t} = useLocale();
  return (
    <>
      <TextField
        form={form}
        name="address"
        label={t('fields.address')}
        autoCapitalize="words"
        multiline
      />
      <TextField
        form={form}
        name="phone"
        label={t('fields.phone')}
        inputMode="tel"
      />
      <TextField
        form={form}
        name="email"
        label={t('fields.email')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        form={form}
        name="taxId"
        label={t('fields.taxId')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
};

export default ContactFields;
