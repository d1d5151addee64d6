import {StyleSheet} from 'react-native';
import Chip from './Chip';
import {Wrap} from './Layout';

/** A few `options`, each `{value, label, icon}`, that share the width. */
const Segments = ({label, options, value, onChange}) => (
  <Wrap role="radiogroup" aria-label={label}>
    {options.map(({value: option, ...chip}) => (
      <Chip
        key={chip.label}
        {...chip}
        chosen={option === value}
        onPress={() => onChange(option)}
        style={styles.segment}
      />
    ))}
  </Wrap>
);

const styles = StyleSheet.create({
  segment: {flexGrow: 1},
});

export default Segments;
