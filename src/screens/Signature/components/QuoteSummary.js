import {memo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  BigAmount,
  Copy,
  LinkButton,
  Panel,
  Sheet,
  Wrap,
} from '~components/Common';
import PricedLines from '~components/Document/PricedLines';
import {renderSumRow} from '~components/Document/SumRow';
import {useLocale} from '~context/locale';
import {depositRow} from '~domain/figures';

/** What the client is signing for. Everything here is the client's view. */
const QuoteSummary = ({quote}) => {
  const {t, format} = useLocale();
  const [isReviewing, setIsReviewing] = useState(false);
  const deposit = depositRow(quote, {t, format});
  const smallPrint = [quote.notes, quote.letterhead.terms].filter(Boolean);
  return (
    <Panel style={styles.panel}>
      <Copy variant="caption" ink="muted">
        {quote.taxMinor > 0 ? t('signature.totalWithTax') : t('sums.total')}
      </Copy>
      <Wrap style={styles.total}>
        <BigAmount hero text={format.money(quote.totalMinor, quote)} />
        <LinkButton
          label={t('signature.review', {count: quote.lines.length})}
          onPress={() => setIsReviewing(true)}
        />
      </Wrap>
      {deposit && renderSumRow(deposit)}
      {isReviewing && (
        <Sheet title={quote.number} onClose={() => setIsReviewing(false)}>
          <PricedLines document={quote} audience="client" />
          {smallPrint.length > 0 && (
            <Copy variant="detail">{smallPrint.join('\n\n')}</Copy>
          )}
        </Sheet>
      )}
    </Panel>
  );
};

const styles = StyleSheet.create({
  panel: {gap: 0, paddingTop: 14, paddingBottom: 8},
  total: {alignItems: 'center', justifyContent: 'space-between', rowGap: 0},
});

export default memo(QuoteSummary);
