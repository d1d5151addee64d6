import {Pressable, StyleSheet} from 'react-native';
import {TOUCH} from '~theme';

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
const Tappable = ({style, disabled, onPress, ...props}) => (
  <Pressable
    role="button"
    {...props}
    disabled={disabled}
    onPress={() => onPress()}
    style={({pressed}) => [
      styles.target,
      style,
      (pressed || disabled) && styles.dimmed,
    ]}
  />
);

const styles = StyleSheet.create({
  target: {minHeight: TOUCH, minWidth: TOUCH, justifyContent: 'center'},
  dimmed: {opacity: 0.6},
});

export default Tappable;
