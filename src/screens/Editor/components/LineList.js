import {useState} from 'react';
import {Copy, LinkButton, Panel, Split, Wrap} from '~components/Common';
import {useLocale} from '~context/locale';
import {useGrowingList} from '~hooks/useGrowingList';
import {themedStyles} from '~theme';
import LineRow from './LineRow';

const LineList = ({form, items: {lines, removed, change, open, openNew}}) => {
  const styles = useStyles();
  const {t} = useLocale();
  const [wantsOrdering, setWantsOrdering] = useState(false);
  const [currency] = useState(() => {
    const {currencyCode, currencyDecimals} = form.getValues();
    return {currencyCode, currencyDecimals};
  });
  const isOrdering = wantsOrdering && lines.length > 1;

  const rows = useGrowingList(lines).map((line, index) => (
    <LineRow
      key={line.id}
      line={line}
      currency={currency}
      isOrdering={isOrdering}
      isFirst={isOrdering && index === 0}
      isLast={isOrdering && index === lines.length - 1}
      onOpen={open}
      onChange={change}
    />
  ));
  if (removed) {
    rows.splice(
      removed.at,
      0,
      <Split
        key="removed"
        style={styles.removed}
        end={
          <LinkButton
            label={t('common.undo')}
            onPress={() => change({type: 'undo'})}
          />
        }>
        <Copy role="alert" variant="caption" ink="muted" numberOfLines={2}>
          {t('line.removed', {name: removed.line.description})}
        </Copy>
      </Split>,
    );
  }

  return (
    <Panel style={styles.panel}>
      {rows}
      {rows.length === 0 && (
        <Copy variant="caption" ink="muted" align="center" style={styles.hint}>
          {t('editor.noLines')}
        </Copy>
      )}
      <Wrap>
        <LinkButton
          icon="plus"
          ink="text"
          label={t('line.add')}
          style={styles.button}
          onPress={openNew}
        />
        {lines.length > 1 && (
          <LinkButton
            icon={isOrdering ? 'check' : 'swap-vertical'}
            ink={isOrdering ? 'link' : 'muted'}
            label={isOrdering ? t('common.done') : t('editor.reorder')}
            style={styles.button}
            onPress={() => setWantsOrdering(!isOrdering)}
          />
        )}
      </Wrap>
    </Panel>
  );
};

const useStyles = themedStyles(colors => ({
  panel: {gap: 0, paddingVertical: 2},
  removed: {borderBottomWidth: 1, borderBottomColor: colors.divider},
  hint: {marginTop: 14},
  button: {flexGrow: 1},
}));

export default LineList;
