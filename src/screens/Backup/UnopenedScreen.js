import {
  ActionButton,
  BlankState,
  ListRow,
  Page,
  Panel,
} from '~components/Common';
import {useLocale} from '~context/locale';
import {useAction} from '~hooks/useAction';
import {useErrorText} from '~hooks/useErrorText';
import {useJobs} from '~hooks/useJobs';
import {useSession} from '~hooks/useSession';

/** Shown in place of the app when the database will not open. */
const UnopenedScreen = ({navigation}) => {
  const {t} = useLocale();
  const errorText = useErrorText();
  const {error} = useSession();
  const {openData, shareRawData} = useJobs();
  const [run, running] = useAction();
  return (
    <Page
      leading={null}
      title={t('app.name')}
      buttons={
        <ActionButton
          label={t('common.retry')}
          busy={running}
          onPress={() => run(openData)}
        />
      }>
      <BlankState
        icon="database-alert-outline"
        tone="amber"
        title={errorText(error)}
        message={
          error.code === 'databaseTooNew'
            ? t('recovery.update')
            : t('recovery.untouched')
        }
      />
      <Panel rows>
        <ListRow
          icon="share-variant-outline"
          title={t('recovery.shareRaw')}
          subtitle={t('recovery.shareRawHint')}
          onPress={() => run(shareRawData)}
        />
        <ListRow
          icon="backup-restore"
          title={t('restore.title')}
          subtitle={t('recovery.restoreHint')}
          mark="chevron-right"
          onPress={() => navigation.navigate('Restore')}
        />
      </Panel>
    </Page>
  );
};

export default UnopenedScreen;
