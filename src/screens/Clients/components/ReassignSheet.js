import {useState} from 'react';
import ClientRow from '~components/Client/ClientRow';
import {BlankState, SearchSheet} from '~components/Common';
import {useFeedback} from '~context/feedback';
import {useLocale} from '~context/locale';
import {useAction} from '~hooks/useAction';
import {useJobs} from '~hooks/useJobs';
import {usePages} from '~hooks/useRead';

const ReassignSheet = ({fromId, count, onClose}) => {
  const {t} = useLocale();
  const {confirm, toast} = useFeedback();
  const {reassignDocuments} = useJobs();
  const [run] = useAction();
  const [search, setSearch] = useState('');
  const read = usePages('clients', {search});

  const reassign = async ({id: toId, name}) => {
    const isSure = await confirm({
      icon: 'account-switch-outline',
      title: t('reassign.confirm', {count, name}),
      message: t('reassign.frozenStays'),
      label: t('reassign.move'),
    });
    if (isSure) {
      await reassignDocuments({fromId, toId});
      onClose();
      toast(t('done.reassigned'));
    }
  };

  return (
    <SearchSheet
      title={t('reassign.title')}
      search={search}
      onSearch={setSearch}
      read={{...read, data: read.data?.filter(({id}) => id !== fromId)}}
      renderRow={client => (
        <ClientRow
          client={client}
          onPress={() => run(() => reassign(client))}
        />
      )}
      empty={
        <BlankState icon="account-plus-outline" title={t('reassign.nobody')} />
      }
      onClose={onClose}
    />
  );
};

export default ReassignSheet;
