import {StyleSheet} from 'react-native';
import {IconButton} from '~components/Common';
import {useLocale} from '~context/locale';
import {currencyAffix} from '~domain/money';
import {
  QUANTITY,
  readField,
  showField,
  stepQuantity,
} from '~domain/numberFields';
import {fillIn} from '~hooks/useEntryForm';
import TextField from './TextField';

export const NumberField = ({whole, ...props}) => (
  <TextField
    inputMode={whole ? 'numeric' : 'decimal'}
    enterKeyHint="done"
    {...props}
  />
);

export const RateField = props => (
  <NumberField suffix="%" placeholder="0" {...props} />
);

export const MoneyField = ({currencyCode, ...props}) => {
  const {locale} = useLocale();
  return <NumberField {...currencyAffix({locale, currencyCode})} {...props} />;
};

/** Column widths. A quantity needs room for three touch targets. */
export const QUANTITY_AND_PRICE = [146, 130];

export const QuantityField = ({form, name, ...props}) => {
  const {t, locale} = useLocale();
  const stepper = (icon, label, direction) => (
    <IconButton
      icon={icon}
      label={label}
      onPress={() => {
        const {value} = readField(form.getValues(name), QUANTITY, locale);
        const next = value ? stepQuantity(value, '1', direction) : '1';
        fillIn(form, {[name]: showField(next, QUANTITY, locale)});
      }}
    />
  );
  return (
    <NumberField
      {...props}
      form={form}
      name={name}
      prefix={stepper('minus', t('line.fewer'), -1)}
      suffix={stepper('plus', t('line.more'), 1)}
      selectTextOnFocus
      style={styles.quantity}
    />
  );
};

const styles = StyleSheet.create({
  quantity: {paddingHorizontal: 0, textAlign: 'center'},
});
