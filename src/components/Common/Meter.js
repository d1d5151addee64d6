import {View} from 'react-native';
import {themedStyles} from '~theme';

/** A bar that is filled to `fraction`. */
const Meter = ({label, fraction}) => {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, fraction) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View style={[styles.fill, {width: `${percent}%`}]} />
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  track: {borderRadius: 4, backgroundColor: colors.chip},
  fill: {height: 8, borderRadius: 4, backgroundColor: colors.selected},
}));

export default Meter;
