import {memo} from 'react';
import {View} from 'react-native';
import {Problem} from '~components/Common';
import SumRow, {renderSumRow} from '~components/Document/SumRow';
import {useLocale} from '~context/locale';
import {useRoom} from '~context/room';
import {isTooLarge} from '~domain/drafts';
import {summaryRows} from '~domain/figures';
import {usePricing} from '~hooks/useEditor';
import {useKeyboardShown} from '~hooks/useKeyboardShown';
import {useSession} from '~hooks/useSession';

const UNKNOWN = '–';

/** The total is always in view, and the rows above it wherever there is room. */
const LiveTotals = ({form, lines}) => {
  const {t, format} = useLocale();
  const {taxName} = useSession().settings;
  const {isShort} = useRoom();
  const hasRoom = !useKeyboardShown() && !isShort;
  const pricing = usePricing(form, lines);
  const tooLarge = isTooLarge(pricing);
  const known = amount => (pricing.isExact && !tooLarge ? amount : UNKNOWN);
  return (
    <View>
      {hasRoom &&
        summaryRows(pricing, {audience: 'owner', taxName, t, format}).map(row =>
          renderSumRow({...row, amount: known(row.amount)}),
        )}
      <SumRow
        isTotal
        label={t('sums.total')}
        amount={known(format.money(pricing.totalMinor, pricing))}
      />
      {tooLarge && <Problem text={t('errors.totalTooLarge')} />}
    </View>
  );
};

export default memo(LiveTotals);
