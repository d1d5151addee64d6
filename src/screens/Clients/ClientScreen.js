import {useState} from 'react';
import {
  ActionButton,
  AwaitingPage,
  BlankState,
  IconButton,
  Page,
  RowList,
  SectionTitle,
} from '~components/Common';
import {renderDocumentRow} from '~components/Document/DocumentRow';
import {useFeedback} from '~context/feedback';
import {useLocale} from '~context/locale';
import {useAction} from '~hooks/useAction';
import {useJobs} from '~hooks/useJobs';
import {useNewDocument} from '~hooks/useNewDocument';
import {usePages, useRead} from '~hooks/useRead';
import ClientCard from './components/ClientCard';
import ReassignSheet from './components/ReassignSheet';

const ClientScreen = ({navigation, route}) => {
  const {t} = useLocale();
  const {confirm, toast} = useFeedback();
  const {deleteClient} = useJobs();
  const newDocument = useNewDocument();
  const [run] = useAction();
  const [isReassigning, setIsReassigning] = useState(false);
  const {id} = route.params;
  const read = useRead('clientAccount', id);
  const documents = usePages('documents', {clientId: id});

  if (!read.data || read.error) {
    return <AwaitingPage read={read} />;
  }
  const {client, sums} = read.data;
  const {name} = client;
  const count = sums.reduce((all, sum) => all + sum.count, 0);

  const offerReassigning = async () => {
    const wantsTo = await confirm({
      icon: 'account-switch-outline',
      tone: 'amber',
      title: t('errors.clientHasDocuments'),
      label: t('reassign.title'),
    });
    setIsReassigning(Boolean(wantsTo));
  };

  const remove = async () => {
    const title = t('deletion.title', {name});
    if (
      await confirm({title, label: t('common.delete'), isDestructive: true})
    ) {
      await deleteClient(id);
      navigation.goBack();
      toast(t('done.deleted', {name}));
    }
  };

  return (
    <Page
      fixed
      title={name}
      subtitle={t('count.documents', {count})}
      actions={
        <>
          <IconButton
            icon="pencil-outline"
            ink="onHeader"
            label={t('clients.edit')}
            onPress={() => navigation.push('ClientForm', {client})}
          />
          <IconButton
            icon="trash-can-outline"
            ink="onHeader"
            label={t('clients.delete')}
            onPress={() => run(count > 0 ? offerReassigning : remove)}
          />
        </>
      }
      buttons={
        <>
          <ActionButton
            kind="outline"
            label={t('new.invoice')}
            onPress={() => newDocument('invoice', client)}
          />
          <ActionButton
            icon="plus"
            label={t('new.quote')}
            onPress={() => newDocument('quote', client)}
          />
        </>
      }>
      <RowList
        read={documents}
        renderRow={renderDocumentRow}
        header={
          <>
            <ClientCard client={client} sums={sums} />
            {count > 0 && (
              <SectionTitle
                title={t('tabs.Documents')}
                link={{
                  label: t('reassign.move'),
                  onPress: () => setIsReassigning(true),
                }}
              />
            )}
          </>
        }
        empty={
          <BlankState
            icon="file-document-multiple-outline"
            title={t('documents.emptyTitle')}
            message={t('clients.noDocuments')}
          />
        }
      />
      {isReassigning && (
        <ReassignSheet
          fromId={id}
          count={count}
          onClose={() => setIsReassigning(false)}
        />
      )}
    </Page>
  );
};

export default ClientScreen;
