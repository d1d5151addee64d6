import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useRoom} from '~context/room';
import {radius, row, themedStyles, useColors} from '~theme';
import Copy from './Copy';
import Glyph from './Glyph';
import Tappable from './Tappable';

const INKS = {primary: 'onAccent', outline: 'text', danger: 'onDanger'};

const ActionButton = ({label, icon, kind = 'primary', busy, ...props}) => {
  const styles = useStyles();
  const colors = useColors();
  const {isNarrow} = useRoom();
  const ink = INKS[kind];
  return (
    <Tappable
      {...props}
      aria-label={label}
      aria-busy={Boolean(busy)}
      style={[styles.button, styles[kind]]}>
      <View style={[styles.content, busy && styles.hidden]}>
        {icon && !isNarrow && <Glyph name={icon} ink={ink} size={20} />}
        <Copy
          variant={isNarrow ? 'link' : 'button'}
          ink={ink}
          align="center"
          style={styles.label}>
          {label}
        </Copy>
      </View>
      {busy && (
        <ActivityIndicator
          aria-hidden
          color={colors[ink]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Tappable>
  );
};

const useStyles = themedStyles(colors => ({
  button: {
    minHeight: 52,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: radius.button,
  },
  primary: {flexGrow: 3, backgroundColor: colors.accent},
  danger: {flexGrow: 3, backgroundColor: colors.danger},
  outline: {
    flexGrow: 2,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  content: {...row, justifyContent: 'center', gap: 6},
  label: {flexShrink: 1},
  hidden: {opacity: 0},
}));

export default ActionButton;
