import {RadioField} from '~components/Form';
import {useLocale} from '~context/locale';

const MarkupDisplayField = ({form}) => {
  const {t} = useLocale();
  return (
    <RadioField
      form={form}
      name="markupIncluded"
      label={t('markup.display')}
      options={[
        {value: false, label: t('markup.ownRow'), hint: t('markup.ownRowHint')},
        {
          value: true,
          label: t('markup.included'),
          hint: t('markup.includedHint'),
        },
      ]}
    />
  );
};

export default MarkupDisplayField;
