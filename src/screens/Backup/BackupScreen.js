import {
  ActionButton,
  Awaiting,
  BlankState,
  ListRow,
  Notice,
  Page,
  Panel,
} from '~components/Common';
import {useLocale} from '~context/locale';
import {useBackup} from '~hooks/useBackup';
import {useRead} from '~hooks/useRead';

const Standing = ({state: {lastBackupAt, changedSince}}) => {
  const {t, format} = useLocale();
  const isCurrent = lastBackupAt && !changedSince;
  return (
    <BlankState
      icon={isCurrent ? 'shield-check-outline' : 'shield-alert-outline'}
      tone={isCurrent ? 'green' : 'apricot'}
      title={
        lastBackupAt
          ? t('backup.last', {date: format.moment(lastBackupAt)})
          : t('backup.never')
      }
      message={t('backup.explained')}
    />
  );
};

const BackupScreen = ({navigation}) => {
  const {t} = useLocale();
  const read = useRead('backupState');
  const reversal = useRead('restoreReversal').data;
  const {progress, running, backUp, reverse} = useBackup();
  return (
    <Page
      title={t('pages.Backup')}
      progress={progress}
      buttons={
        <ActionButton
          icon="tray-arrow-up"
          label={t('backup.now')}
          busy={Boolean(running)}
          onPress={backUp}
        />
      }>
      <Panel rows>
        {read.data ? <Standing state={read.data} /> : <Awaiting read={read} />}
      </Panel>
      <Notice
        icon="lock-open-variant-outline"
        text={t('backup.notEncrypted')}
      />
      <Panel rows>
        <ListRow
          icon="backup-restore"
          title={t('restore.title')}
          subtitle={t('restore.hint')}
          mark="chevron-right"
          onPress={() => navigation.navigate('Restore')}
        />
        {reversal && (
          <ListRow
            icon={reversal}
            title={t(`backup.reverse.${reversal}`)}
            subtitle={t(`backup.reverseHint.${reversal}`)}
            onPress={() => reverse(reversal)}
          />
        )}
      </Panel>
    </Page>
  );
};

export default BackupScreen;
