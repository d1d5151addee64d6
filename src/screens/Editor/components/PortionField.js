import {StyleSheet, View} from 'react-native';
import {Chip} from '~components/Common';
import {NumberField} from '~components/Form';
import {useLocale} from '~context/locale';
import {currencyAffix} from '~domain/money';
import {fillIn, useFields} from '~hooks/useEntryForm';
import {radius, row} from '~theme';

/** A discount or a deposit: a number, and whether it is a percentage or an amount. */
const PortionField = ({form, name, label}) => {
  const {t, locale} = useLocale();
  const unitName = `${name}Unit`;
  const {[unitName]: unit, currencyCode} = useFields(form, [
    unitName,
    'currencyCode',
  ]);
  const {prefix, suffix} = currencyAffix({locale, currencyCode});
  const chip = (value, sign, spoken) => (
    <Chip
      label={sign}
      aria-label={spoken}
      chosen={unit === value}
      style={styles.unit}
      onPress={() => {
        fillIn(form, {[unitName]: value});
        form.trigger(name);
      }}
    />
  );
  return (
    <NumberField
      form={form}
      name={name}
      label={label}
      placeholder="0"
      suffix={
        <View role="radiogroup" aria-label={label} style={styles.units}>
          {chip('pct', '%', t('fields.percentage'))}
          {chip('amountMinor', prefix ?? suffix, t('fields.amount'))}
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  units: {...row, gap: 2, padding: 2},
  unit: {borderRadius: radius.control - 2},
});

export default PortionField;
