import {Modal, Platform, ScrollView, StyleSheet, View} from 'react-native';
import {FullWindowOverlay} from 'react-native-screens';
import {radius, themedStyles} from '~theme';
import ActionButton from './ActionButton';
import Arrival from './Arrival';
import Copy from './Copy';
import {Wrap} from './Layout';
import Tile from './Tile';

// iOS shows one modal at a time, and a dialog has to cover sheets and the pad.
const AboveAll = ({title, onDismiss, children}) =>
  Platform.OS === 'ios' ? (
    <FullWindowOverlay>{children}</FullWindowOverlay>
  ) : (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}>
      {children}
    </Modal>
  );

/** The app's one dialog. Each of `choices` is `{label, value, kind}`. */
const Dialog = ({icon, tone, title, message, choices, onAnswer}) => {
  const styles = useStyles();
  const dismiss = () => onAnswer(undefined);
  return (
    <AboveAll title={title} onDismiss={dismiss}>
      <View
        accessibilityViewIsModal
        onAccessibilityEscape={dismiss}
        style={[StyleSheet.absoluteFill, styles.backdrop]}>
        <Arrival offset={16} style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.content}>
            <View style={styles.icon}>
              <Tile icon={icon} tone={tone} size={58} round />
            </View>
            <Copy variant="heading" align="center" role="heading">
              {title}
            </Copy>
            {message && (
              <Copy variant="detail" ink="muted" align="center">
                {message}
              </Copy>
            )}
            <View style={styles.choices}>
              {choices.map(({label, value, kind = 'outline'}) => (
                <Wrap key={label}>
                  <ActionButton
                    label={label}
                    kind={kind}
                    onPress={() => onAnswer(value)}
                  />
                </Wrap>
              ))}
            </View>
          </ScrollView>
        </Arrival>
      </View>
    </AboveAll>
  );
};

const useStyles = themedStyles(colors => ({
  backdrop: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 20,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: '100%',
    maxWidth: 340,
    maxHeight: '86%',
    borderRadius: radius.dialog,
    backgroundColor: colors.card,
  },
  content: {gap: 8, padding: 24},
  icon: {alignItems: 'center', marginBottom: 4},
  choices: {gap: 8, marginTop: 12},
}));

export default Dialog;
