import {useState} from 'react';
import {ActionButton, AwaitingPage, Page} from '~components/Common';
import {useLocale} from '~context/locale';
import {blankDraft} from '~domain/drafts';
import {useEditor} from '~hooks/useEditor';
import {useJobResult} from '~hooks/useJobResult';
import {useSession} from '~hooks/useSession';
import {useUpcomingNumber} from '~hooks/useUpcomingNumber';
import ClientPicker from './components/ClientPicker';
import DetailFields from './components/DetailFields';
import LineList from './components/LineList';
import LineSheet from './components/LineSheet';
import LiveTotals from './components/LiveTotals';
import PresetShelf from './components/PresetShelf';

const UpcomingNumber = ({form, type}) =>
  useLocale().t('editor.willBe', {number: useUpcomingNumber(form, type)});

const Editor = ({draft, work}) => {
  const {t} = useLocale();
  const editor = useEditor({draft, work});
  const {form, items, saving, save} = editor;
  const type = form.getValues('type');
  const number = draft?.number;
  const isQuote = type === 'quote';

  return (
    <Page
      title={number ? t(`editor.edit.${type}`) : t(`new.${type}`)}
      subtitle={number ?? <UpcomingNumber form={form} type={type} />}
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
    <AwaitingPage title={t('actions.edit')} read={read} />
  );
};

/** Takes the `id` of a draft or of unsaved work, or a new one's `type` and `client`. */
const EditorScreen = ({route: {params}}) =>
  params.id ? <StoredDraft id={params.id} /> : <NewDraft {...params} />;

export default EditorScreen;
