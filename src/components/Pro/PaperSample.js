import {View} from 'react-native';
import {Copy} from '~components/Common';
import {useLocale} from '~context/locale';
import {useSession} from '~hooks/useSession';
import {brandShades, paper, radius, themedStyles} from '~theme';

/** A small drawing of the PDF, in the shades that the real one gets. */
const PaperSample = ({color, showsCredit}) => {
  const styles = useStyles();
  const {t} = useLocale();
  const {name} = useSession().settings;
  const {fill, onFill, tint, text} = brandShades(color);
  const words = (label, ink, variant = 'badge') => (
    <Copy
      variant={variant}
      numberOfLines={1}
      allowFontScaling={false}
      style={{color: ink}}>
      {label}
    </Copy>
  );
  return (
    <View role="none" aria-hidden style={styles.paper}>
      <View style={[styles.head, {borderColor: fill}]}>
        {words(name, text)}
      </View>
      <View style={[styles.bar, {backgroundColor: fill}]}>
        {words(t('fields.description'), onFill)}
      </View>
      <View style={styles.line} />
      <View style={styles.line} />
      <View style={styles.line} />
      <View style={[styles.bar, styles.total, {backgroundColor: tint}]}>
        {words(t('sums.total'), text)}
      </View>
      <Copy
        variant="small"
        align="center"
        allowFontScaling={false}
        style={styles.credit}>
        {showsCredit && t('pdf.credit')}
      </Copy>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  paper: {
    flexGrow: 1,
    gap: 7,
    padding: 14,
    borderRadius: radius.control,
    backgroundColor: paper.sheet,
    boxShadow: `0 2px 6px ${colors.shadow}`,
  },
  head: {marginBottom: 8, paddingBottom: 6, borderBottomWidth: 2},
  bar: {paddingHorizontal: 8, paddingVertical: 1},
  line: {height: 6, backgroundColor: paper.rule},
  total: {alignSelf: 'flex-end', minWidth: '55%', borderRadius: 4},
  credit: {minHeight: 18, marginTop: 14, color: paper.muted},
}));

export default PaperSample;
