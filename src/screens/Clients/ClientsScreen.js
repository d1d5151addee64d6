import {useCallback, useState} from 'react';
import ClientRow from '~components/Client/ClientRow';
import {ActionButton, BlankState, SearchPage} from '~components/Common';
import {useLocale} from '~context/locale';
import {usePages} from '~hooks/useRead';

const ClientsScreen = ({navigation}) => {
  const {t} = useLocale();
  const [search, setSearch] = useState('');
  const renderRow = useCallback(
    client => (
      <ClientRow
        client={client}
        mark="chevron-right"
        onPress={() => navigation.navigate('Client', {id: client.id})}
      />
    ),
    [navigation],
  );
  return (
    <SearchPage
      title={t('tabs.Clients')}
      searchLabel={t('clients.search')}
      search={search}
      onSearch={setSearch}
      read={usePages('clients', {search})}
      renderRow={renderRow}
      empty={
        <BlankState
          icon="account-group-outline"
          title={t('clients.emptyTitle')}
          message={t('clients.emptyMessage')}
        />
      }
      buttons={
        <ActionButton
          icon="plus"
          label={t('clients.new')}
          onPress={() => navigation.navigate('ClientForm')}
        />
      }
    />
  );
};

export default ClientsScreen;
