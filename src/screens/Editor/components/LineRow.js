import {memo} from 'react';
import {View} from 'react-native';
import {Copy, IconButton, ListRow} from '~components/Common';
import {lineText} from '~components/Document/lineText';
import {KIND_LOOKS} from '~components/Document/looks';
import {useLocale} from '~context/locale';
import {row, themedStyles} from '~theme';

/** It shows the line before markup, so a change of rate does not render it again. */
const LineRow = ({
  line,
  currency,
  isOrdering,
  isFirst,
  isLast,
  onOpen,
  onChange,
}) => {
  const styles = useStyles();
  const {t, format} = useLocale();
  const {id, description: name} = line;

  if (isOrdering) {
    return (
      <View style={[styles.line, styles.ordering]}>
        <Copy variant="strong" numberOfLines={2} style={styles.name}>
          {name}
        </Copy>
        <IconButton
          icon="arrow-up"
          label={t('line.moveUp', {name})}
          disabled={isFirst}
          onPress={() => onChange({type: 'move', id, by: -1})}
        />
        <IconButton
          icon="arrow-down"
          label={t('line.moveDown', {name})}
          disabled={isLast}
          onPress={() => onChange({type: 'move', id, by: 1})}
        />
      </View>
    );
  }

  const {amount, detail} = lineText(
    line,
    {...currency, markupPct: '0'},
    {audience: 'owner', t, format},
  );
  return (
    <View style={styles.line}>
      <ListRow
        {...KIND_LOOKS[line.kind]}
        title={name}
        subtitle={detail}
        end={<Copy variant="strong">{amount}</Copy>}
        onPress={() => onOpen(line)}
      />
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  line: {borderBottomWidth: 1, borderBottomColor: colors.divider},
  ordering: {...row, minHeight: 66},
  name: {flex: 1},
}));

export default memo(LineRow);
