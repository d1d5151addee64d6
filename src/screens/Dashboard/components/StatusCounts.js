import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {
  Copy,
  LinkButton,
  Meter,
  Panel,
  Tappable,
  Wrap,
} from '~components/Common';
import {useLocale} from '~context/locale';
import {useRoom} from '~context/room';
import {FREE_QUOTES} from '~domain/limits';
import {STATUSES} from '~domain/status';
import {useSession} from '~hooks/useSession';
import {TOUCH} from '~theme';

const LETTER_WIDTH = 7;
const MARGINS = 44;

const Usage = ({used}) => {
  const {t} = useLocale();
  const navigation = useNavigation();
  const label = t('pro.usage', {used, limit: FREE_QUOTES});
  return (
    <Wrap style={styles.usage}>
      <Copy variant="caption" ink="muted">
        {label}
      </Copy>
      <View style={styles.meter}>
        <Meter label={label} fraction={used / FREE_QUOTES} />
      </View>
      <LinkButton
        label={t('pro.upgrade')}
        onPress={() => navigation.navigate('Paywall')}
      />
    </Wrap>
  );
};

const StatusCounts = ({overview: {byStatus, quoteCount}, onChoose}) => {
  const {t, format} = useLocale();
  const {isPro} = useSession();
  const {width, fontScale} = useRoom();
  // Where six do not fit on one line, they break into even rows.
  const needed = STATUSES.reduce((sum, status) => {
    const text = t(`status.${status}`).length * LETTER_WIDTH * fontScale;
    return sum + Math.max(TOUCH, text + 8);
  }, MARGINS);
  return (
    <Panel style={styles.panel}>
      <Wrap style={styles.counts}>
        {STATUSES.map(status => (
          <Tappable
            key={status}
            style={[styles.count, needed > width && styles.third]}
            onPress={() => onChoose(status)}>
            <Copy variant="heading">{format.number(byStatus[status])}</Copy>
            <Copy variant="small" ink="muted">
              {t(`status.${status}`)}
            </Copy>
          </Tappable>
        ))}
      </Wrap>
      {!isPro && <Usage used={quoteCount} />}
    </Panel>
  );
};

const styles = StyleSheet.create({
  panel: {gap: 0, paddingVertical: 8},
  counts: {gap: 0, marginHorizontal: -10},
  count: {flexGrow: 1, alignItems: 'center', paddingHorizontal: 4},
  third: {minWidth: '30%'},
  usage: {alignItems: 'center', columnGap: 10, rowGap: 0, marginBottom: -6},
  meter: {flexGrow: 1, minWidth: 32},
});

export default StatusCounts;
