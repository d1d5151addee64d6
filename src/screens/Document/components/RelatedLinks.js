import {useNavigation} from '@react-navigation/native';
import ClientRow from '~components/Client/ClientRow';
import {ListRow, Panel} from '~components/Common';
import {TYPE_ICONS} from '~components/Document/looks';
import {useLocale} from '~context/locale';
import {useOpenDocument} from '~hooks/useOpenDocument';

/** The document's quote or invoice, and its client's record as it is today. */
const RelatedLinks = ({document}) => {
  const {t} = useLocale();
  const navigation = useNavigation();
  const openDocument = useOpenDocument();
  const {invoice, sourceQuoteId, sourceQuoteNumber, client, clientId} =
    document;
  const linkTo = id =>
    id && {mark: 'chevron-right', onPress: () => openDocument(id)};
  return (
    client && (
      <Panel rows>
        {invoice && (
          <ListRow
            icon={TYPE_ICONS.invoice}
            title={t('document.invoicedAs', {number: invoice.number})}
            {...linkTo(invoice.id)}
          />
        )}
        {sourceQuoteNumber && (
          <ListRow
            icon={TYPE_ICONS.quote}
            title={t('document.fromQuote', {number: sourceQuoteNumber})}
            {...linkTo(sourceQuoteId)}
          />
        )}
        <ClientRow
          client={client}
          subtitle={t('document.viewClient')}
          mark="chevron-right"
          onPress={() =>
            navigation.navigate('Client', {id: clientId}, {pop: true})
          }
        />
      </Panel>
    )
  );
};

export default RelatedLinks;
