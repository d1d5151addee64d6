import {useNavigation} from '@react-navigation/native';
import {Notice} from '~components/Common';
import {useLocale} from '~context/locale';
import {isBackupDue} from '~domain/backupFormat';
import {joinFacts} from '~domain/text';
import {useAction} from '~hooks/useAction';
import {useJobs} from '~hooks/useJobs';
import {useConfirmDiscard} from '~hooks/useLeaveGuard';

export const UnsavedWorkReminder = ({work}) => {
  const {t, format} = useLocale();
  const confirmDiscard = useConfirmDiscard();
  const navigation = useNavigation();
  const {discardWork} = useJobs();
  const [run] = useAction();
  const {documentId: id, type, clientName, keptAt} = work;

  const discard = async () => {
    if (await confirmDiscard(t('common.cancel'))) {
      await discardWork(id);
    }
  };

  return (
    <Notice
      tone="amber"
      icon="content-save-edit-outline"
      text={joinFacts(
        t(`recovery.unsaved.${type}`),
        clientName,
        format.moment(keptAt),
      )}
      links={[
        {
          label: t('common.continue'),
          onPress: () => navigation.navigate('Editor', {id}),
        },
        {label: t('common.discard'), onPress: () => run(discard)},
      ]}
    />
  );
};

export const BackupReminder = ({state}) => {
  const {t, today} = useLocale();
  const navigation = useNavigation();
  const open = {
    label: t('backup.open'),
    onPress: () => navigation.navigate('Backup'),
  };
  return (
    isBackupDue(state, today) && (
      <Notice icon="shield-outline" text={t('backup.due')} links={[open]} />
    )
  );
};
