import {Notice, Panel} from '~components/Common';
import {ContactFields, FormPage, TextField} from '~components/Form';
import {useLocale} from '~context/locale';
import {newId} from '~domain/ids';
import {clientSchema} from '~domain/schemas';
import {useEntryForm, useFields} from '~hooks/useEntryForm';
import {useJobs} from '~hooks/useJobs';
import {useRead} from '~hooks/useRead';

const Namesake = ({form, onOpen}) => {
  const {t} = useLocale();
  const {id, name} = useFields(form, ['id', 'name']);
  const namesakes = useRead('namesakes', name, {skip: !name}).data;
  const other = namesakes?.find(client => client.id !== id);
  return (
    other && (
      <Notice
        icon="account-check-outline"
        text={t('clients.exists', {name: other.name})}
        links={[
          {label: t('document.viewClient'), onPress: () => onOpen(other.id)},
        ]}
      />
    )
  );
};

const ClientFormScreen = ({navigation, route}) => {
  const {t} = useLocale();
  const {saveClient} = useJobs();
  const client = route.params?.client;
  const form = useEntryForm({
    schema: clientSchema,
    values: client ?? {id: newId(), name: ''},
  });
  return (
    <FormPage
      form={form}
      title={client ? t('clients.edit') : t('clients.new')}
      onSave={saveClient}>
      <Panel>
        <TextField
          form={form}
          name="name"
          label={t('fields.name')}
          autoCapitalize="words"
          autoFocus={!client}
          required
        />
        <Namesake form={form} onOpen={id => navigation.push('Client', {id})} />
        <ContactFields form={form} />
        <TextField
          form={form}
          name="notes"
          label={t('fields.notes')}
          hint={t('clients.notesHint')}
          multiline
        />
      </Panel>
    </FormPage>
  );
};

export default ClientFormScreen;
