import {radius, themedStyles} from '~theme';
import Glyph from './Glyph';
import Tappable from './Tappable';

const IconButton = ({icon, label, ink, filled, style, ...props}) => {
  const styles = useStyles();
  return (
    <Tappable
      {...props}
      aria-label={label}
      style={[styles.button, filled && styles.filled, style]}>
      <Glyph name={icon} ink={filled ? 'onAccent' : ink} size={24} />
    </Tappable>
  );
};

const useStyles = themedStyles(colors => ({
  button: {alignItems: 'center'},
  filled: {backgroundColor: colors.accent, borderRadius: radius.button},
}));

export default IconButton;
