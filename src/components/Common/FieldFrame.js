import {View} from 'react-native';
import {radius, row, themedStyles} from '~theme';
import Copy from './Copy';
import Problem from './Problem';

/** A field's label, its outlined box, and its error or hint. */
const FieldFrame = ({label, required, error, hint, focused, children, ref}) => {
  const styles = useStyles();
  return (
    <View ref={ref} collapsable={false} style={styles.field}>
      <Copy variant="label" aria-hidden>
        {label}
        {required && (
          <Copy variant="label" ink="danger">
            {' *'}
          </Copy>
        )}
      </Copy>
      <View
        style={[styles.box, focused && styles.focused, error && styles.wrong]}>
        {children}
      </View>
      {error && <Problem text={error} />}
      {!error && hint && (
        <Copy variant="caption" ink="muted">
          {hint}
        </Copy>
      )}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  field: {gap: 6},
  box: {
    ...row,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.selected,
    boxShadow: `0 0 0 1px ${colors.selected}`,
  },
  wrong: {borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}`},
}));

export default FieldFrame;
