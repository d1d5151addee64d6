import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLocale} from '~context/locale';
import {column, GUTTER, row, themedStyles, TOUCH} from '~theme';
import Copy from './Copy';
import IconButton from './IconButton';

const WAYS_OUT = {back: 'arrow-left', close: 'close'};

// As in the systems' own bars, text grows only so far, and leaves the page its room.
const HEADER_TEXT = {numberOfLines: 2, maxFontSizeMultiplier: 1.3};

const WayOut = ({kind}) => {
  const {t} = useLocale();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={WAYS_OUT[kind]}
      ink="onHeader"
      label={kind === 'back' ? t('common.back') : t('common.close')}
      onPress={() => navigation.isFocused() && navigation.goBack()}
    />
  );
};

/** The navy header. `leading` is 'back', 'close' or null. */
const TopBar = ({title, subtitle, leading = 'back', actions, above, below}) => {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  return (
    <View role="banner" style={[styles.bar, {paddingTop: top}]}>
      <View style={styles.content}>
        {above}
        <View style={[styles.row, leading && styles.led]}>
          {leading && <WayOut kind={leading} />}
          <View style={styles.main}>
            <View style={[styles.titles, subtitle && styles.squeezed]}>
              <Copy
                variant="title"
                ink="onHeader"
                role="heading"
                {...HEADER_TEXT}>
                {title}
              </Copy>
              {Boolean(subtitle) && (
                <Copy
                  variant="caption"
                  ink="onHeaderMuted"
                  {...HEADER_TEXT}
                  numberOfLines={actions ? 1 : 2}>
                  {subtitle}
                </Copy>
              )}
            </View>
            {actions && <View style={styles.actions}>{actions}</View>}
          </View>
        </View>
        {below}
      </View>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  bar: {
    borderBottomLeftRadius: 18,
    borderBottomRightRadius: 18,
    backgroundColor: colors.header,
  },
  content: {...column, gap: 12, paddingHorizontal: GUTTER, paddingVertical: 14},
  row: {...row, gap: 2, minHeight: TOUCH},
  led: {marginHorizontal: -12},
  main: {...row, flex: 1, flexWrap: 'wrap', gap: 8},
  titles: {flexGrow: 1, flexShrink: 1},
  squeezed: {flexBasis: 120},
  actions: {...row, marginLeft: 'auto', maxWidth: '100%'},
}));

export default TopBar;
