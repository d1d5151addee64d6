import {
  ActionButton,
  Awaiting,
  BlankState,
  BrandMark,
  Page,
  Panel,
  SectionTitle,
} from '~components/Common';
import {renderDocumentRow} from '~components/Document/DocumentRow';
import {TYPE_ICONS} from '~components/Document/looks';
import {useLocale} from '~context/locale';
import {useNewDocument} from '~hooks/useNewDocument';
import {useRead} from '~hooks/useRead';
import {useSession} from '~hooks/useSession';
import MoneyTiles from './components/MoneyTiles';
import {BackupReminder, UnsavedWorkReminder} from './components/Reminders';
import StatusCounts from './components/StatusCounts';

const DashboardScreen = ({navigation}) => {
  const {t, today} = useLocale();
  const {name, currencyCode} = useSession().settings;
  const read = useRead('overview', {currencyCode, today});
  const newDocument = useNewDocument();
  const newQuote = () => newDocument('quote');
  const showDocuments = status =>
    navigation.navigate('Documents', {filter: {status}});
  const overview = !read.error && read.data;

  return (
    <Page
      title={t('tabs.Dashboard')}
      subtitle={name}
      actions={<BrandMark size={34} />}
      buttons={
        <ActionButton icon="plus" label={t('new.quote')} onPress={newQuote} />
      }>
      {overview ? (
        <>
          {overview.unsavedWork.map(work => (
            <UnsavedWorkReminder key={work.documentId} work={work} />
          ))}
          <MoneyTiles overview={overview} currencyCode={currencyCode} />
          <StatusCounts overview={overview} onChoose={showDocuments} />
          <BackupReminder state={overview.backup} />
          {overview.recent.length > 0 ? (
            <>
              <SectionTitle
                title={t('dashboard.recent')}
                link={{
                  label: t('dashboard.viewAll'),
                  onPress: () => showDocuments(null),
                }}
              />
              <Panel rows>{overview.recent.map(renderDocumentRow)}</Panel>
            </>
          ) : (
            <Panel rows>
              <BlankState
                icon={TYPE_ICONS.quote}
                title={t('dashboard.emptyTitle')}
                message={t('dashboard.emptyMessage')}
                action={{label: t('dashboard.firstQuote'), onPress: newQuote}}
              />
            </Panel>
          )}
        </>
      ) : (
        <Awaiting read={read} />
      )}
    </Page>
  );
};

export default DashboardScreen;
