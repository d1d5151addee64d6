import {View} from 'react-native';
import {row, themedStyles} from '~theme';
import Copy from './Copy';
import Tappable from './Tappable';

const ToggleRow = ({label, value, onChange}) => {
  const styles = useStyles();
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
      <Copy style={styles.label}>{label}</Copy>
    </Tappable>
  );
};

const useStyles = themedStyles(colors => ({
  row: {...row, gap: 10},
  track: {
    width: 48,
    padding: 3,
    borderRadius: 14,
    backgroundColor: colors.outline,
  },
  on: {alignItems: 'flex-end', backgroundColor: colors.selected},
  thumb: {
    width: 22,
    height: 22,
    borderRadius: 11,
    backgroundColor: colors.card,
  },
  label: {flex: 1},
}));

export default ToggleRow;
