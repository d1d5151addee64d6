import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {IconButton, MenuSheet, Page} from '~components/Common';
import WithDocument from '~components/Document/WithDocument';
import {useLocale} from '~context/locale';
import {actionsFor} from '~domain/actions';
import {useDocumentActions} from '~hooks/useDocumentActions';
import {useIsLate} from '~hooks/useIsLate';
import {actionLook} from './components/actionLooks';
import ConvertSheet from './components/ConvertSheet';
import FrontActions from './components/FrontActions';
import PaperCard from './components/PaperCard';
import {PaidNotice, PaymentList} from './components/Payments';
import PaymentSheet from './components/PaymentSheet';
import RelatedLinks from './components/RelatedLinks';

const Detail = ({document}) => {
  const {t, today} = useLocale();
  const [sheet, setSheet] = useState(null);
  const [perform, running] = useDocumentActions(document, setSheet);
  const {front, others} = actionsFor(document, today);
  const [shortcut] = others;
  const close = () => setSheet(null);

  return (
    <Page
      title={document.number}
      subtitle={document.billTo?.name ?? t('document.noClient')}
      actions={
        <>
          <IconButton
            {...actionLook(shortcut, document, t)}
            ink="onHeader"
            onPress={() => perform(shortcut)}
          />
          <IconButton
            icon="dots-vertical"
            ink="onHeader"
            label={t('document.moreActions')}
            onPress={() => setSheet({name: 'menu'})}
          />
        </>
      }
      buttons={
        <FrontActions
          document={document}
          actions={front}
          running={running}
          onPerform={perform}
        />
      }>
      {document.status === 'paid' && <PaidNotice invoice={document} />}
      <PaperCard document={document} />
      <PaymentList
        document={document}
        onOpen={payment => setSheet({name: 'payment', payment})}
      />
      <RelatedLinks document={document} />
      {sheet?.name === 'menu' && (
        <MenuSheet
          title={document.number}
          options={others.map(action => ({
            ...actionLook(action, document, t),
            value: action,
            ink: action === 'remove' ? 'danger' : undefined,
            hint: action === 'updateDetails' && t('document.updateHint'),
          }))}
          onChoose={perform}
          onClose={close}
        />
      )}
      {sheet?.name === 'convert' && (
        <ConvertSheet quote={document} onClose={close} />
      )}
      {sheet?.name === 'payment' && (
        <PaymentSheet
          document={document}
          payment={sheet.payment}
          onClose={close}
        />
      )}
    </Page>
  );
};

/** Opened under the signature pad, it lets the pad render first. */
const DocumentScreen = ({route}) => {
  const [startsInFront] = useState(useIsFocused());
  return (
    (useIsLate() || startsInFront) && (
      <WithDocument id={route.params.id} screen={Detail} />
    )
  );
};

export default DocumentScreen;
