import {useState} from 'react';
import {BlankState, ListRow, Page, RowList, Segments} from '~components/Common';
import {TYPE_ICONS} from '~components/Document/looks';
import {useLocale} from '~context/locale';
import {TYPES} from '~domain/status';
import {joinFacts} from '~domain/text';
import {useOpenDocument} from '~hooks/useOpenDocument';
import {usePages} from '~hooks/useRead';

const Entry = ({
  entry: {number, type, issuedAt, removedAt, removal, documentId},
}) => {
  const {t, format} = useLocale();
  const openDocument = useOpenDocument();
  const dated = moment => ({date: format.day(moment.slice(0, 10))});
  const look = removal
    ? {icon: 'trash-can-outline', tone: 'red'}
    : {
        icon: TYPE_ICONS[type],
        mark: 'chevron-right',
        onPress: () => openDocument(documentId),
      };
  return (
    <ListRow
      {...look}
      title={number}
      subtitle={joinFacts(
        t('register.taken', dated(issuedAt)),
        removal && t(`register.removal.${removal}`, dated(removedAt)),
      )}
    />
  );
};

const renderRow = entry => <Entry entry={entry} />;

const RegisterScreen = () => {
  const {t} = useLocale();
  const [type, setType] = useState('quote');
  return (
    <Page fixed title={t('register.title')} subtitle={t('register.hint')}>
      <RowList
        read={usePages('register', {type})}
        renderRow={renderRow}
        header={
          <Segments
            label={t('register.title')}
            options={TYPES.map(value => ({value, label: t(`types.${value}`)}))}
            value={type}
            onChange={setType}
          />
        }
        empty={
          <BlankState
            icon="format-list-numbered"
            title={t('register.emptyTitle')}
            message={t('register.emptyMessage')}
          />
        }
      />
    </Page>
  );
};

export default RegisterScreen;
