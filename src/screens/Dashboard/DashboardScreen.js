import {useNavigation} from '@react-navigation/native';
import {memo, useDeferredValue} from 'react';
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

const Overview = memo(({overview}) => {
  const {t} = useLocale();
  const navigation = useNavigation();
  const newDocument = useNewDocument();
  const showDocuments = status =>
    navigation.navigate('Documents', {filter: {status}});
  return (
    <>
      {overview.unsavedWork.map(work => (
        <UnsavedWorkReminder key={work.documentId} work={work} />
      ))}
      <MoneyTiles overview={overview} />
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
            action={{
              label: t('dashboard.firstQuote'),
              onPress: () => newDocument('quote'),
            }}
          />
        </Panel>
      )}
    </>
  );
});

const DashboardScreen = () => {
  const {t, today} = useLocale();
  const {name, currencyCode} = useSession().settings;
  const read = useRead('overview', {currencyCode, today});
  // A change is made on another screen, which gets to render first.
  const overview = useDeferredValue(read.data) ?? read.data;
  const newDocument = useNewDocument();
  // Someone who invoices without quoting gets that within reach too.
  const invoicesDirectly = overview?.recent.some(
    row => row.type === 'invoice' && !row.sourceQuoteNumber,
  );
  return (
    <Page
      title={t('tabs.Dashboard')}
      subtitle={name}
      actions={<BrandMark size={34} />}
      buttons={
        <>
          {invoicesDirectly && (
            <ActionButton
              kind="outline"
              label={t('new.invoice')}
              onPress={() => newDocument('invoice')}
            />
          )}
          <ActionButton
            icon="plus"
            label={t('new.quote')}
            onPress={() => newDocument('quote')}
          />
        </>
      }>
      {overview && !read.error ? (
        <Overview overview={overview} />
      ) : (
        <Awaiting read={read} />
      )}
    </Page>
  );
};

export default DashboardScreen;
