import {Children} from 'react';
import {View} from 'react-native';
import {GUTTER, radius, themedStyles} from '~theme';

/** A card. With `rows`, its children are set apart by rules instead of space. */
const Panel = ({rows, style, children}) => {
  const styles = useStyles();
  return (
    <View style={[styles.panel, !rows && styles.padded, style]}>
      {rows
        ? Children.toArray(children).map((child, index) => (
            <View key={child.key} style={index > 0 && styles.ruled}>
              {child}
            </View>
          ))
        : children}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  panel: {
    paddingHorizontal: GUTTER,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: `0 2px 6px ${colors.shadow}`,
  },
  padded: {paddingVertical: GUTTER, gap: 12},
  ruled: {borderTopWidth: 1, borderTopColor: colors.divider},
}));

export default Panel;
