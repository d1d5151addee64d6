import {SegmentField} from '~components/Form';
import {useLocale} from '~context/locale';
import {KINDS} from '~domain/schemas';
import {KIND_LOOKS} from './looks';

const KindField = props => {
  const {t} = useLocale();
  const options = KINDS.map(kind => ({
    value: kind,
    label: t(`kind.${kind}`),
    icon: KIND_LOOKS[kind].icon,
  }));
  return (
    <SegmentField
      name="kind"
      label={t('fields.kind')}
      options={options}
      {...props}
    />
  );
};

export default KindField;
