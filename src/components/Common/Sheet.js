import {useEffect, useEffectEvent} from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Platform,
  StyleSheet,
  TextInput,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLocale} from '~context/locale';
import {useBottomInset} from '~hooks/useBottomInset';
import {column, GUTTER, radius, row, themedStyles} from '~theme';
import Arrival from './Arrival';
import BottomBar from './BottomBar';
import Copy from './Copy';
import IconButton from './IconButton';
import {Wrap} from './Layout';
import Scroller from './Scroller';

const WINDOW_FOCUS_MS = 150;

/** Android focuses a field before the sheet's window can raise the keyboard for it. */
const raiseKeyboard = () =>
  setTimeout(() => {
    const input = TextInput.State.currentlyFocusedInput();
    if (input && !Keyboard.isVisible()) {
      input.blur();
      input.focus();
    }
  }, WINDOW_FOCUS_MS);

/**
 * The app's one sheet, shown while it is rendered. A `tall` one holds its own list.
 *
 * iOS cannot present a system picker or share sheet until this one is gone. Set
 * `whenGone` to a function: the sheet closes, and then calls it.
 */
const Sheet = ({
  title,
  action,
  buttons,
  tall,
  hasFields,
  whenGone,
  onClose,
  children,
}) => {
  const styles = useStyles();
  const {t} = useLocale();
  const {top} = useSafeAreaInsets();
  const inset = useBottomInset();
  const isGoing = Boolean(whenGone);
  const reportsDismissal = Platform.OS === 'ios';

  const onGone = useEffectEvent(() => whenGone());
  useEffect(() => {
    if (isGoing && !reportsDismissal) {
      onGone();
    }
  }, [isGoing, reportsDismissal]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={!isGoing}
      onDismiss={reportsDismissal ? whenGone : undefined}
      onShow={
        hasFields && Platform.OS === 'android' ? raiseKeyboard : undefined
      }
      onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => onClose()}
        />
        <Arrival
          offset={48}
          style={[styles.sheet, tall && styles.tall, {marginTop: top + 14}]}>
          <View style={styles.handle} />
          <View style={styles.head}>
            <Wrap style={styles.title}>
              <Copy variant="heading" role="heading" style={styles.words}>
                {title}
              </Copy>
              {action}
            </Wrap>
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
          {tall ? (
            children
          ) : (
            <Scroller style={[styles.body, buttons && styles.aboveButtons]}>
              {children}
            </Scroller>
          )}
          {buttons && <BottomBar flat>{buttons}</BottomBar>}
          <View style={{height: inset}} />
        </Arrival>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const useStyles = themedStyles(colors => ({
  backdrop: {
    flex: 1,
    justifyContent: 'flex-end',
    backgroundColor: colors.backdrop,
  },
  sheet: {
    ...column,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  tall: {flexGrow: 1, flexBasis: 0},
  handle: {
    alignSelf: 'center',
    width: 45,
    height: 4,
    marginTop: 8,
    borderRadius: 2,
    backgroundColor: colors.divider,
  },
  head: {
    ...row,
    zIndex: 1,
    paddingLeft: GUTTER,
    paddingRight: 4,
    backgroundColor: colors.card,
  },
  title: {
    flex: 1,
    rowGap: 0,
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  words: {flexShrink: 1},
  body: {flexGrow: 0, marginTop: -8},
  aboveButtons: {marginBottom: -8},
}));

export default Sheet;
