import {
  ActionButton,
  BlankState,
  LinkButton,
  ListRow,
  Page,
  Panel,
} from '~components/Common';
import {TYPE_ICONS} from '~components/Document/looks';
import {useLocale} from '~context/locale';
import {yearOf} from '~domain/dates';
import {TYPES} from '~domain/status';
import {useRead} from '~hooks/useRead';

/** A backup may be older than the last invoice sent, so the next numbers need a look. */
const RestoredScreen = ({navigation}) => {
  const {t, today} = useLocale();
  const numbering = useRead('numbering', yearOf(today)).data;
  return (
    <Page
      leading={null}
      title={t('restore.title')}
      buttons={
        <ActionButton label={t('common.done')} onPress={navigation.goBack} />
      }>
      <BlankState
        icon="check-decagram"
        tone="green"
        title={t('restore.done')}
        message={t('restore.checkNumbers')}
      />
      <Panel rows>
        {TYPES.map(type => (
          <ListRow
            key={type}
            icon={TYPE_ICONS[type]}
            title={numbering?.[`${type}Number`] ?? '…'}
            subtitle={t(`numbering.next.${type}`)}
          />
        ))}
        <LinkButton
          label={t('restore.raiseNumbers')}
          onPress={() => navigation.navigate('Numbering')}
        />
      </Panel>
    </Page>
  );
};

export default RestoredScreen;
