import {useNavigation} from '@react-navigation/native';
import {ActionButton, BlankState, Page} from '~components/Common';
import {useLocale} from '~context/locale';
import {useAction} from '~hooks/useAction';
import {useSharePdf} from '~hooks/useSharePdf';

/** Stands between the client and the owner's screens, which show a private markup. */
const ThankYou = ({quote}) => {
  const {t} = useLocale();
  const navigation = useNavigation();
  const sharePdf = useSharePdf();
  const [run, sharing] = useAction();
  return (
    <Page
      leading={null}
      title={quote.number}
      subtitle={quote.letterhead.name}
      buttons={
        <>
          <ActionButton
            kind="outline"
            label={t('common.done')}
            onPress={navigation.goBack}
          />
          <ActionButton
            icon="share-variant-outline"
            label={t('actions.share')}
            busy={sharing}
            onPress={() => run(() => sharePdf(quote))}
          />
        </>
      }>
      <BlankState
        icon="check-decagram"
        tone="green"
        title={t('signature.thanks')}
        message={t('signature.handBack')}
      />
    </Page>
  );
};

export default ThankYou;
