import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Copy, ListRow, Notice, Panel, SectionTitle} from '~components/Common';
import SumRow from '~components/Document/SumRow';
import {DayPicker} from '~components/Form';
import {useLocale} from '~context/locale';
import {balanceOf, can, listsPayments} from '~domain/status';
import {joinFacts} from '~domain/text';
import {useAction} from '~hooks/useAction';
import {useJobs} from '~hooks/useJobs';

/** The day that an invoice was paid, which is that of its latest payment. */
export const PaidNotice = ({invoice}) => {
  const {t, format} = useLocale();
  const {savePayment} = useJobs();
  const [run] = useAction();
  const [isPicking, setIsPicking] = useState(false);
  const [latest, previous] = [...invoice.payments].reverse();
  return (
    <>
      <Notice
        tone="green"
        icon="check-circle-outline"
        text={t('payments.paidOn', {date: format.day(invoice.paidAt)})}
        links={[
          {label: t('payments.changeDate'), onPress: () => setIsPicking(true)},
        ]}
      />
      {isPicking && (
        <DayPicker
          title={t('fields.paidOn')}
          value={invoice.paidAt}
          min={previous?.paidOn}
          onClose={() => setIsPicking(false)}
          onPick={paidOn =>
            run(() => savePayment({...latest, paidOn, documentId: invoice.id}))
          }
        />
      )}
    </>
  );
};

/** Shown once there are payments to list, or a deposit to collect. */
export const PaymentList = ({document, onOpen}) => {
  const {t, format} = useLocale();
  const {type, payments} = document;
  const canAdd = can(document, 'addPayment');
  if (!listsPayments(document) && !(canAdd && document.depositMinor > 0)) {
    return null;
  }
  return (
    <>
      <SectionTitle
        title={t('payments.title')}
        link={
          canAdd && {label: t(`actions.addPayment.${type}`), onPress: onOpen}
        }
      />
      <Panel rows>
        {payments.map(payment => (
          <ListRow
            key={payment.id}
            icon="cash-check"
            tone="green"
            title={
              payment.isDeposit ? t('payments.deposit') : t('payments.payment')
            }
            subtitle={joinFacts(format.day(payment.paidOn), payment.note)}
            end={
              <Copy variant="strong">
                {format.money(payment.amountMinor, document)}
              </Copy>
            }
            onPress={() => onOpen(payment)}
          />
        ))}
        <SumRow
          isTotal
          label={t(`sums.balance.${type}`)}
          amount={format.money(balanceOf(document), document)}
          style={styles.balance}
        />
      </Panel>
    </>
  );
};

const styles = StyleSheet.create({
  balance: {paddingVertical: 12},
});
