import {useEffect} from 'react';
import {View} from 'react-native';
import {Copy, Glyph, Tappable} from '~components/Common';
import {useLocale} from '~context/locale';
import {column, themedStyles} from '~theme';

const ICONS = {
  Dashboard: 'view-dashboard',
  Documents: 'file-document',
  Clients: 'account-group',
  Settings: 'cog',
};
const PRELOAD_GAP_MS = 1500;

/** Like the systems' own tab bars, it keeps its labels at one size. */
const TabStrip = ({state, navigation, insets}) => {
  const styles = useStyles();
  const {t} = useLocale();

  // The other tabs are built one by one after launch, so that none opens slowly.
  useEffect(() => {
    const preload = index => {
      const {name, params} = navigation.getState().routes[index];
      navigation.preload(name, params);
    };
    const timers = [1, 2, 3].map(index =>
      setTimeout(preload, index * PRELOAD_GAP_MS, index),
    );
    return () => timers.forEach(clearTimeout);
  }, [navigation]);

  return (
    <View style={[styles.strip, {paddingBottom: insets.bottom}]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({key, name, params}, index) => {
          const isActive = index === state.index;
          const ink = isActive ? 'text' : 'muted';
          return (
            <Tappable
              key={key}
              role="tab"
              aria-selected={isActive}
              style={styles.tab}
              onPress={() => navigation.navigate(name, params)}>
              <View style={[styles.indicator, isActive && styles.active]} />
              <Glyph
                name={isActive ? ICONS[name] : `${ICONS[name]}-outline`}
                ink={ink}
                size={24}
              />
              <Copy variant="small" ink={ink} allowFontScaling={false}>
                {t(`tabs.${name}`)}
              </Copy>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  strip: {
    backgroundColor: colors.card,
    boxShadow: `0 -2px 8px ${colors.shadow}`,
  },
  tabs: {...column, flexDirection: 'row'},
  tab: {flexGrow: 1, minWidth: '21%', alignItems: 'center', paddingBottom: 8},
  indicator: {
    width: 56,
    height: 3,
    marginBottom: 8,
    borderBottomLeftRadius: 2,
    borderBottomRightRadius: 2,
  },
  active: {backgroundColor: colors.indicator},
}));

export default TabStrip;
