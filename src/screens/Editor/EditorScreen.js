import {useState} from 'react';
import {ActionButton, Awaiting, Page} from '~components/Common';
import {useLocale} from '~context/locale';
import {yearOf} from '~domain/dates';
import {blankDraft} from '~domain/drafts';
import {useEditor} from '~hooks/useEditor';
import {useFields} from '~hooks/useEntryForm';
import {useJobResult} from '~hooks/useJobResult';
import {useRead} from '~hooks/useRead';
import {useSession} from '~hooks/useSession';
import ClientPicker from './components/ClientPicker';
import DetailFields from './components/DetailFields';
import LineList from './components/LineList';
import LineSheet from './components/LineSheet';
import LiveTotals from './components/LiveTotals';
import PresetShelf from './components/PresetShelf';

const Editor = ({draft, work}) => {
  const {t} = useLocale();
  const editor = useEditor({draft, work});
  const {form, items, saving, save} = editor;
  const {type, issueDate} = useFields(form, ['type', 'issueDate']);
  const number = draft?.number;
  const upcoming = useRead(
    'upcomingNumber',
    {type, year: yearOf(issueDate)},
    {skip: Boolean(number)},
  ).data;
  const isQuote = type === 'quote';

  return (
    <Page
      title={number ? t(`editor.edit.${type}`) : t(`new.${type}`)}
      subtitle={number ?? t('editor.willBe', {number: upcoming?.number ?? '…'})}
      summary={<LiveTotals form={form} lines={items.lines} />}
      buttons={
        <>
          <ActionButton
            kind={isQuote ? 'outline' : 'primary'}
            label={t('common.save')}
            busy={saving === 'save'}
            onPress={() => save('save')}
          />
          {isQuote && (
            <ActionButton
              icon="draw"
              label={t('editor.saveAndSign')}
              busy={saving === 'sign'}
              onPress={() => save('sign')}
            />
          )}
        </>
      }>
      <ClientPicker form={form} startsFocused={!number && !work} />
      <LineList form={form} items={items} />
      <PresetShelf onAdd={items.addPreset} />
      <DetailFields
        form={form}
        type={type}
        isOpen={editor.showsDetails}
        onToggle={editor.setShowsDetails}
      />
      {items.opened && (
        <LineSheet
          draftForm={form}
          items={items}
          onType={editor.noteTypedLine}
        />
      )}
    </Page>
  );
};

const NewDraft = ({type, client}) => {
  const {settings, today} = useSession();
  const [draft] = useState(() => ({
    ...blankDraft(type, settings, today),
    ...(client && {client, clientId: client.id}),
  }));
  return <Editor draft={draft} />;
};

const StoredDraft = ({id}) => {
  const {t} = useLocale();
  const read = useJobResult('openDraft', id);
  return read.data ? (
    <Editor {...read.data} />
  ) : (
    <Page title={t('actions.edit')}>
      <Awaiting read={read} />
    </Page>
  );
};

/** Takes the `id` of a draft or of unsaved work, or a new one's `type` and `client`. */
const EditorScreen = ({route: {params}}) =>
  params.id ? <StoredDraft id={params.id} /> : <NewDraft {...params} />;

export default EditorScreen;
