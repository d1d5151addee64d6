import {memo} from 'react';
import {Copy, ListRow} from '~components/Common';
import {useLocale} from '~context/locale';
import {joinFacts} from '~domain/text';
import {useOpenDocument} from '~hooks/useOpenDocument';
import StatusBadge from './StatusBadge';

const DocumentRow = memo(({document}) => {
  const {t, format, today} = useLocale();
  const openDocument = useOpenDocument();
  return (
    <ListRow
      title={document.clientName ?? t('document.noClient')}
      subtitle={joinFacts(
        document.number,
        format.shortDay(document.issueDate, today),
      )}
      end={
        <>
          <Copy variant="strong">
            {format.money(document.totalMinor, document)}
          </Copy>
          <StatusBadge document={document} />
        </>
      }
      onPress={() => openDocument(document.id)}
    />
  );
});

export const renderDocumentRow = document => (
  <DocumentRow key={document.id} document={document} />
);
