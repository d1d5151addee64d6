// Rows that wrap, so that long words and large text push and never clip.
import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {row} from '~theme';

/** Side by side from the left: chips, buttons. */
export const Wrap = ({style, ...props}) => (
  <View {...props} style={[styles.wrap, style]} />
);

/** `children` at the left, and `end` at the right or, without room, below. */
export const Split = ({children, end, style, ...props}) => (
  <View {...props} style={[styles.split, style]}>
    <View style={styles.start}>{children}</View>
    {end && <View style={styles.end}>{end}</View>}
  </View>
);

/** Fields in equal columns. */
export const Columns = ({children}) => (
  <View style={styles.columns}>
    {Children.map(children, child => (
      <View style={styles.column}>{child}</View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  wrap: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  split: {...row, flexWrap: 'wrap', columnGap: 12},
  start: {flexGrow: 1, flexShrink: 1, flexBasis: '45%'},
  end: {marginLeft: 'auto', maxWidth: '100%', alignItems: 'flex-end'},
  columns: {flexDirection: 'row', flexWrap: 'wrap', gap: 12},
  column: {flexGrow: 1, flexShrink: 1, flexBasis: 150},
});
