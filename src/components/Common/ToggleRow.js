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
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
      <Copy style={styles.label}>{label}</Copy>
    </Tappable>
  );
};

const useStyles = themedStyles(colors => ({
  row: {...row, gap: 10},
  track: {
    width: 48,
    height: 28,
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: 14,
    backgroundColor: colors.chip,
  },
  on: {borderColor: colors.selected, backgroundColor: colors.selected},
  thumb: {
    width: 16,
    height: 16,
    marginLeft: 4,
    borderRadius: 11,
    backgroundColor: colors.outline,
  },
  thumbOn: {
    width: 22,
    height: 22,
    marginLeft: 21,
    backgroundColor: colors.card,
  },
  label: {flex: 1},
}));

export default ToggleRow;
