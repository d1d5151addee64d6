import {Copy, ListRow} from '~components/Common';
import {KIND_LOOKS} from '~components/Document/looks';
import {useLocale} from '~context/locale';
import {joinFacts} from '~domain/text';

const PresetRow = ({preset, onPress}) => {
  const {t, format} = useLocale();
  return (
    <ListRow
      {...KIND_LOOKS[preset.kind]}
      title={preset.description}
      subtitle={joinFacts(
        t(`kind.${preset.kind}`),
        t('presets.quantity', {qty: format.number(preset.defaultQty)}),
      )}
      end={
        <Copy variant="strong">
          {format.money(preset.unitPriceMinor, preset)}
        </Copy>
      }
      onPress={() => onPress(preset)}
    />
  );
};

export default PresetRow;
