import {StyleSheet, View} from 'react-native';
import {BigAmount, Copy, Glyph, Panel, Wrap} from '~components/Common';
import {useLocale} from '~context/locale';
import {row} from '~theme';

const MoneyTile = ({label, icon, tone, amount, notes, elsewhere}) => {
  const {t} = useLocale();
  const shown = [
    ...notes,
    elsewhere > 0 && [
      'muted',
      t('dashboard.otherCurrencies', {more: elsewhere}),
    ],
  ].filter(Boolean);
  return (
    <Panel style={styles.tile}>
      <View
        accessible
        role="group"
        aria-label={[label, amount, ...shown.map(([, text]) => text)].join(
          ', ',
        )}>
        <View style={styles.head}>
          <Copy variant="caption" ink="muted">
            {label}
          </Copy>
          <Glyph name={icon} ink={tone} size={20} />
        </View>
        <BigAmount text={amount} />
        {shown.map(([ink, text]) => (
          <View key={text} style={styles.note}>
            <Copy variant="small" ink={ink} style={styles.noteText}>
              {text}
            </Copy>
          </View>
        ))}
      </View>
    </Panel>
  );
};

const MoneyTiles = ({overview}) => {
  const {paid, pending, overdueMinor} = overview;
  const {t, format} = useLocale();
  const money = minor => format.money(minor, overview);
  return (
    <Wrap style={styles.tiles}>
      <MoneyTile
        label={t('dashboard.paid')}
        icon="check-circle-outline"
        tone="green"
        amount={money(paid.totalMinor)}
        elsewhere={paid.inOtherCurrencies}
        notes={[['green', t('count.invoices', {count: paid.count})]]}
      />
      <MoneyTile
        label={t('dashboard.pending')}
        icon="clock-outline"
        tone="apricot"
        amount={money(pending.totalMinor)}
        elsewhere={pending.inOtherCurrencies}
        notes={[
          overdueMinor > 0
            ? ['apricot', t('dashboard.overdue', {amount: money(overdueMinor)})]
            : ['muted', t('count.documents', {count: pending.count})],
          pending.receivedMinor > 0 && [
            'green',
            t('dashboard.received', {amount: money(pending.receivedMinor)}),
          ],
        ]}
      />
    </Wrap>
  );
};

const styles = StyleSheet.create({
  tiles: {gap: 12},
  // Only the amount can widen a tile, and then the two stack. Notes wrap.
  tile: {
    flexGrow: 1,
    minWidth: '47%',
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  head: {...row, justifyContent: 'space-between', gap: 4},
  note: {flexDirection: 'row'},
  noteText: {width: 0, flexGrow: 1},
});

export default MoneyTiles;
