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
import {FREE_QUOTES} from '~domain/limits';
import {STATUSES} from '~domain/status';
import {useSession} from '~hooks/useSession';

// Where six do not fit on one line, they break into two even ones.
const HALVES = [STATUSES.slice(0, 3), STATUSES.slice(3)];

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
  return (
    <Panel style={styles.panel}>
      <Wrap style={styles.counts}>
        {HALVES.map(half => (
          <Wrap key={half[0]} style={styles.half}>
            {half.map(status => (
              <Tappable
                key={status}
                style={styles.count}
                onPress={() => onChoose(status)}>
                <Copy variant="heading">{format.number(byStatus[status])}</Copy>
                <Copy variant="small" ink="muted">
                  {t(`status.${status}`)}
                </Copy>
              </Tappable>
            ))}
          </Wrap>
        ))}
      </Wrap>
      {!isPro && <Usage used={quoteCount} />}
    </Panel>
  );
};

const styles = StyleSheet.create({
  panel: {gap: 0, paddingVertical: 8},
  counts: {gap: 0, marginHorizontal: -10},
  half: {flexGrow: 1, maxWidth: '100%', gap: 0},
  count: {flexGrow: 1, alignItems: 'center', paddingHorizontal: 4},
  usage: {alignItems: 'center', columnGap: 10, rowGap: 0, marginBottom: -6},
  meter: {flexGrow: 1, minWidth: 32},
});

export default StatusCounts;
