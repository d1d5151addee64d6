// Rows that wrap, so that long words and large text push and never clip.
import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {useRoom} from '~context/room';
import {row} from '~theme';

/** Side by side from the left: chips, buttons. */
export const Wrap = ({style, ...props}) => (
  <View {...props} style={[styles.wrap, style]} />
);

/**
 * `children` at the left, and `end` at the right or, without room, below. The
 * children's text wraps first, unless they are to stay `whole`.
 */
export const Split = ({children, end, whole, style, ...props}) => (
  <View {...props} style={[styles.split, style]}>
    <View style={[styles.start, !whole && styles.yielding]}>{children}</View>
    {end && <View style={styles.end}>{end}</View>}
  </View>
);

/** Two fields side by side, where each gets at least its one of `widths`. */
export const Columns = ({widths = [140, 140], children}) => {
  const {fontScale} = useRoom();
  return (
    <View style={styles.columns}>
      {Children.map(children, (child, index) => (
        <View
          style={[
            styles.start,
            {flexBasis: widths[index] * Math.max(1, fontScale)},
          ]}>
          {child}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  wrap: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  split: {...row, flexWrap: 'wrap', columnGap: 12},
  start: {flexGrow: 1, flexShrink: 1},
  yielding: {flexBasis: '45%'},
  end: {marginLeft: 'auto', maxWidth: '100%', alignItems: 'flex-end'},
  columns: {flexDirection: 'row', flexWrap: 'wrap', gap: 12},
});
