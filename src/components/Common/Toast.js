import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {row, themedStyles, TOUCH} from '~theme';
import Arrival from './Arrival';
import Copy from './Copy';
import Tile from './Tile';

/** Confirms a success. Taps pass through it, and it leaves the back arrow in view. */
const Toast = ({message}) => {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  return (
    <View style={[styles.place, {top: top + 10}]}>
      <Arrival offset={-24} role="status" style={styles.toast}>
        <Tile icon="check" tone="green" size={36} round />
        <Copy variant="link" numberOfLines={3} style={styles.message}>
          {message}
        </Copy>
      </Arrival>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  place: {
    position: 'absolute',
    left: TOUCH,
    right: TOUCH,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    ...row,
    gap: 10,
    width: '100%',
    maxWidth: 420,
    padding: 10,
    borderLeftWidth: 3,
    borderLeftColor: colors.accent,
    borderRadius: 14,
    backgroundColor: colors.card,
    boxShadow: `0 4px 16px ${colors.backdrop}`,
  },
  message: {flex: 1},
}));

export default Toast;
