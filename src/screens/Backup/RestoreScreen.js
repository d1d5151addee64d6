import {
  ActionButton,
  BlankState,
  ListRow,
  Notice,
  Page,
  Panel,
  SectionTitle,
} from '~components/Common';
import {useLocale} from '~context/locale';
import {joinFacts} from '~domain/text';
import {useErrorText} from '~hooks/useErrorText';
import {useRestore} from '~hooks/useRestore';

const Contents = ({title, contents, ...look}) => {
  const {t} = useLocale();
  return (
    <>
      <SectionTitle title={title} />
      <Panel rows>
        <ListRow
          {...look}
          title={contents.name}
          subtitle={joinFacts(
            t('count.quotes', {count: contents.quoteCount}),
            t('count.invoices', {count: contents.invoiceCount}),
            t('count.clients', {count: contents.clientCount}),
          )}
        />
      </Panel>
    </>
  );
};

const Plan = ({plan: {createdAt, incoming, current}}) => {
  const {t, format} = useLocale();
  return (
    <>
      <Contents
        title={t('restore.backupOf', {date: format.moment(createdAt)})}
        contents={incoming}
        icon="folder-zip-outline"
        tone="green"
      />
      {current && (
        <>
          <Contents
            title={t('restore.replaces')}
            contents={current}
            icon="cellphone"
            tone="apricot"
          />
          <Notice icon="undo" text={t('restore.canUndo')} />
        </>
      )}
    </>
  );
};

const RestoreScreen = () => {
  const {t} = useLocale();
  const errorText = useErrorText();
  const {plan, refusal, progress, running, choose, apply} = useRestore();
  return (
    <Page
      title={t('restore.title')}
      progress={progress}
      buttons={
        <ActionButton
          label={plan ? t('restore.apply') : t('restore.choose')}
          busy={running}
          onPress={plan ? apply : choose}
        />
      }>
      {refusal && !running && (
        <Notice
          tone="red"
          icon="alert-circle-outline"
          text={errorText(refusal)}
        />
      )}
      {plan ? (
        <Plan plan={plan} />
      ) : (
        <BlankState
          icon="backup-restore"
          title={t('restore.hint')}
          message={t('restore.explained')}
        />
      )}
    </Page>
  );
};

export default RestoreScreen;
