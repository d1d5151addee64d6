import {memo} from 'react';
import {View} from 'react-native';
import {Copy, Split} from '~components/Common';
import {useLocale} from '~context/locale';
import {depositRow, labourShareLine, summaryRows} from '~domain/figures';
import {useGrowingList} from '~hooks/useGrowingList';
import {radius, themedStyles} from '~theme';
import {lineText} from './lineText';
import SumRow, {renderSumRow} from './SumRow';

const Line = memo(({line, document, audience, isFirst}) => {
  const styles = useStyles();
  const {t, format} = useLocale();
  const {amount, detail} = lineText(line, document, {audience, t, format});
  return (
    <Split
      style={[styles.line, !isFirst && styles.ruled]}
      end={<Copy variant="strong">{amount}</Copy>}>
      <Copy variant="medium">{line.description}</Copy>
      <Copy variant="caption" ink="muted">
        {detail}
      </Copy>
    </Split>
  );
});

/** A saved document's lines and sums, for its 'owner' or for the 'client'. */
const PricedLines = ({document, audience}) => {
  const styles = useStyles();
  const {t, format} = useLocale();
  const wording = {audience, taxName: document.letterhead.taxName, t, format};
  const deposit = depositRow(document, wording);
  const labourShare = labourShareLine(document, wording);
  return (
    <View>
      {useGrowingList(document.lines).map((line, index) => (
        <Line
          key={line.id}
          {...{line, document, audience}}
          isFirst={index === 0}
        />
      ))}
      {summaryRows(document, wording).map(renderSumRow)}
      <SumRow
        isTotal
        label={t('sums.total')}
        amount={format.money(document.totalMinor, document)}
        style={styles.band}
      />
      {deposit && renderSumRow({...deposit, style: styles.after})}
      {labourShare && (
        <Copy variant="caption" ink="muted" style={styles.after}>
          {labourShare}
        </Copy>
      )}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  line: {paddingVertical: 8},
  ruled: {borderTopWidth: 1, borderTopColor: colors.divider},
  band: {
    marginTop: 8,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.control,
    backgroundColor: colors.band,
  },
  after: {marginTop: 8},
}));

export default memo(PricedLines);
