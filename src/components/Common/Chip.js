import {radius, row, themedStyles} from '~theme';
import Copy from './Copy';
import Glyph from './Glyph';
import Tappable from './Tappable';

/** One of several choices, or with `opens` a button that shows them. */
const Chip = ({
  label,
  icon,
  chosen = false,
  opens,
  role = opens ? 'button' : 'radio',
  lines,
  style,
  ...props
}) => {
  const styles = useStyles();
  const ink = chosen ? 'onSelected' : 'muted';
  return (
    <Tappable
      role={role}
      aria-checked={role === 'radio' ? chosen : undefined}
      {...props}
      style={[styles.chip, chosen && styles.chosen, style]}>
      {icon && <Glyph name={icon} ink={ink} size={18} />}
      <Copy variant="chip" ink={ink} numberOfLines={lines} style={styles.label}>
        {label}
      </Copy>
      {opens && <Glyph name="chevron-down" ink={ink} size={18} />}
    </Tappable>
  );
};

const useStyles = themedStyles(colors => ({
  chip: {
    ...row,
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 12,
    borderRadius: radius.button,
    backgroundColor: colors.chip,
  },
  chosen: {backgroundColor: colors.selected},
  label: {flexShrink: 1},
}));

export default Chip;
