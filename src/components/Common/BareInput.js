import {TextInput} from 'react-native';
import {themedStyles, TOUCH, typography, useColors} from '~theme';

const BareInput = ({style, ...props}) => {
  const styles = useStyles();
  const colors = useColors();
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      {...props}
      style={[styles.input, props.multiline && styles.multiline, style]}
    />
  );
};

const useStyles = themedStyles(colors => ({
  // No line height: iOS would draw a single line off centre.
  input: {
    flex: 1,
    minWidth: TOUCH,
    minHeight: TOUCH,
    paddingHorizontal: 12,
    paddingVertical: 8,
    fontFamily: typography.body.fontFamily,
    fontSize: 16,
    includeFontPadding: false,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {minHeight: 92, maxHeight: 200, textAlignVertical: 'top'},
}));

export default BareInput;
