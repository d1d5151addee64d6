import {View} from 'react-native';
import {column, GUTTER, themedStyles} from '~theme';
import {Wrap} from './Layout';

/** The pinned buttons of a page or sheet, under an optional `summary`. */
const BottomBar = ({summary, flat, inset, children}) => {
  const styles = useStyles();
  return (
    <View style={[!flat && styles.raised, {paddingBottom: inset}]}>
      <View style={styles.content}>
        {summary}
        <Wrap>{children}</Wrap>
      </View>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  raised: {
    backgroundColor: colors.card,
    boxShadow: `0 -2px 8px ${colors.shadow}`,
  },
  content: {...column, gap: 8, paddingHorizontal: GUTTER, paddingVertical: 12},
}));

export default BottomBar;
