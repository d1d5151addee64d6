import {memo} from 'react';
import {Copy, Tappable} from '~components/Common';
import {useLocale} from '~context/locale';
import {radius, themedStyles} from '~theme';

/** A preset or an earlier line, with its price in `currencyCode`. */
const ItemChip = ({item, currencyCode, onPress}) => {
  const styles = useStyles();
  const {format} = useLocale();
  return (
    <Tappable style={styles.chip} onPress={() => onPress(item)}>
      <Copy variant="chip" numberOfLines={1} style={styles.name}>
        {item.description}
      </Copy>
      <Copy variant="label" ink="muted">
        {format.money(item.unitPriceMinor, {currencyCode})}
      </Copy>
    </Tappable>
  );
};

const useStyles = themedStyles(colors => ({
  chip: {
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.button,
    backgroundColor: colors.card,
  },
  name: {maxWidth: 240},
}));

export default memo(ItemChip);
