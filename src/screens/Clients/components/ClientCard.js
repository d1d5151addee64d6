import {View} from 'react-native';
import {ActionButton, BigAmount, Copy, Panel, Wrap} from '~components/Common';
import {useDevice} from '~context/device';
import {useLocale} from '~context/locale';
import {callLink, mailLink} from '~domain/contactLinks';
import {failAs} from '~domain/errors';
import {useAction} from '~hooks/useAction';

/** What a client owes, how to reach them, and the owner's notes. */
const ClientCard = ({client, sums}) => {
  const {t, format} = useLocale();
  const {openLink} = useDevice();
  const [run] = useAction();
  const {address, phone, email, taxId, notes} = client;
  const open = url => run(() => openLink(url).catch(failAs('noAppForLink')));
  const debts = sums.filter(sum => sum.owedMinor > 0);
  const details = [address, phone, email, taxId && t('pdf.taxId', {id: taxId})]
    .filter(Boolean)
    .join('\n');

  return (
    <Panel>
      <View>
        <Copy variant="caption" ink="muted">
          {t('clients.owes')}
        </Copy>
        {debts.map(debt => (
          <BigAmount
            key={debt.currencyCode}
            text={format.money(debt.owedMinor, debt)}
          />
        ))}
        {debts.length === 0 && (
          <Copy variant="heading">{t('clients.owesNothing')}</Copy>
        )}
      </View>
      {details !== '' && (
        <Copy variant="detail" selectable>
          {details}
        </Copy>
      )}
      {notes && (
        <Copy variant="detail" ink="muted">
          {notes}
        </Copy>
      )}
      {(phone || email) && (
        <Wrap>
          {phone && (
            <ActionButton
              kind="outline"
              icon="phone-outline"
              label={t('clients.call')}
              onPress={() => open(callLink(phone))}
            />
          )}
          {email && (
            <ActionButton
              kind="outline"
              icon="email-outline"
              label={t('fields.email')}
              onPress={() => open(mailLink(email))}
            />
          )}
        </Wrap>
      )}
    </Panel>
  );
};

export default ClientCard;
