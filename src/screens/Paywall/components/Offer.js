import {View} from 'react-native';
import {BigAmount, Copy, Glyph, Panel, Split, Tile} from '~components/Common';
import {useLocale} from '~context/locale';
import {radius, row, themedStyles} from '~theme';

const BENEFITS = ['quotes', 'colour', 'footer'];

const Offer = ({price, isLoading}) => {
  const styles = useStyles();
  const {t} = useLocale();
  return (
    <View style={styles.lip}>
      <Panel style={styles.card}>
        <Split
          style={styles.head}
          end={<Tile round icon="crown-outline" tone="apricot" size={48} />}>
          <Copy variant="heading">{t('pro.pro')}</Copy>
          <View style={styles.price}>
            {price ? (
              <BigAmount hero text={price} />
            ) : (
              <Copy ink="muted">
                {isLoading ? t('pro.asking') : t('pro.noPrice')}
              </Copy>
            )}
          </View>
          <Copy variant="caption" ink="muted">
            {t('pro.once')}
          </Copy>
        </Split>
        {BENEFITS.map(benefit => (
          <View key={benefit} style={styles.benefit}>
            <Glyph name="check-circle" ink="link" />
            <Copy style={styles.benefitText}>
              {t(`pro.benefit.${benefit}`)}
            </Copy>
          </View>
        ))}
      </Panel>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  lip: {
    paddingBottom: 6,
    borderRadius: radius.sheet,
    backgroundColor: colors.accent,
  },
  card: {
    paddingHorizontal: 22,
    paddingVertical: 20,
    borderRadius: radius.dialog,
  },
  head: {
    paddingBottom: 12,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  price: {minHeight: 40, justifyContent: 'center'},
  benefit: {...row, gap: 10},
  benefitText: {flex: 1},
}));

export default Offer;
