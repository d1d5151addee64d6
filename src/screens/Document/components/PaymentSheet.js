import {ActionButton, Columns} from '~components/Common';
import {DayField, FormSheet, MoneyField, TextField} from '~components/Form';
import {useFeedback} from '~context/feedback';
import {useLocale} from '~context/locale';
import {newId} from '~domain/ids';
import {moneyField} from '~domain/numberFields';
import {paymentSchema} from '~domain/schemas';
import {balanceOf} from '~domain/status';
import {useAction} from '~hooks/useAction';
import {useEntryForm, useSubmit} from '~hooks/useEntryForm';
import {useJobs} from '~hooks/useJobs';

/** What is left of the deposit that was asked for, or else nothing to suggest. */
const likelyAmount = ({depositMinor, receivedMinor}) =>
  depositMinor > receivedMinor ? depositMinor - receivedMinor : null;

/** Records a payment or a deposit, or corrects the given `payment`. */
const PaymentSheet = ({document, payment, onClose}) => {
  const {t, format, today} = useLocale();
  const {confirm, toast} = useFeedback();
  const {savePayment, removePayment} = useJobs();
  const [run] = useAction();
  const documentId = document.id;
  const form = useEntryForm({
    schema: paymentSchema,
    numbers: {amountMinor: moneyField(document.currencyDecimals)},
    values: payment ?? {
      id: newId(),
      amountMinor: likelyAmount(document),
      paidOn: today,
      note: '',
    },
  });
  const [submit, saving] = useSubmit(form);

  const save = async values => {
    await savePayment({...values, documentId});
    onClose();
    toast(t('done.saved'));
  };

  const remove = async () => {
    const amount = format.money(payment.amountMinor, document);
    const isSure = await confirm({
      title: t('payments.removeTitle', {amount}),
      label: t('common.remove'),
      isDestructive: true,
    });
    if (isSure) {
      await removePayment({id: payment.id, documentId});
      onClose();
      toast(t('done.paymentRemoved'));
    }
  };

  return (
    <FormSheet
      form={form}
      title={
        payment
          ? t('payments.correct')
          : t(`actions.addPayment.${document.type}`)
      }
      onClose={onClose}
      buttons={
        <>
          {payment && (
            <ActionButton
              kind="outline"
              label={t('common.remove')}
              onPress={() => run(remove)}
            />
          )}
          <ActionButton
            label={t('common.save')}
            busy={saving}
            onPress={() => submit(save)}
          />
        </>
      }>
      <Columns>
        <MoneyField
          form={form}
          name="amountMinor"
          label={t('fields.amount')}
          hint={t('payments.open', {
            amount: format.money(balanceOf(document), document),
          })}
          currencyCode={document.currencyCode}
          autoFocus={!payment}
        />
        <DayField form={form} name="paidOn" label={t('fields.paidOn')} />
      </Columns>
      <TextField
        form={form}
        name="note"
        label={t('payments.note')}
        hint={t('payments.noteHint')}
      />
    </FormSheet>
  );
};

export default PaymentSheet;
