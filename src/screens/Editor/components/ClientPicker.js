import {useNavigation} from '@react-navigation/native';
import {memo, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import ClientRow from '~components/Client/ClientRow';
import {LinkButton, ListRow, Panel, Split, Tile} from '~components/Common';
import {TextField} from '~components/Form';
import {useLocale} from '~context/locale';
import {newId} from '~domain/ids';
import {cleanLine} from '~domain/text';
import {fillIn, useFields} from '~hooks/useEntryForm';
import {useRead} from '~hooks/useRead';

/** A new client has an id but no record until the draft or their details are saved. */
const ChosenClient = ({id, name, onChange}) => {
  const {t} = useLocale();
  const navigation = useNavigation();
  const client = useRead('client', id).data ?? {id, name};
  return (
    <Panel rows>
      <Split end={<LinkButton label={t('common.change')} onPress={onChange} />}>
        <ClientRow
          client={client}
          noDetails={t('editor.addDetails')}
          onPress={() => navigation.navigate('ClientForm', {client})}
        />
      </Split>
    </Panel>
  );
};

const ClientSearch = ({form, typed, autoFocus}) => {
  const {t} = useLocale();
  const matches = useRead('clientSuggestions', typed, {skip: !typed}).data;
  const choose = async ({id, name}) => {
    if (await form.trigger('clientName')) {
      Keyboard.dismiss();
      fillIn(form, {clientId: id, clientName: name});
    }
  };
  return (
    <Panel>
      <TextField
        form={form}
        name="clientName"
        label={t('fields.client')}
        placeholder={t('editor.findClient')}
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      {typed !== '' && (
        <View style={styles.matches}>
          {matches?.map(client => (
            <ClientRow
              key={client.id}
              client={client}
              onPress={() => choose(client)}
            />
          ))}
          <ListRow
            leading={<Tile round icon="account-plus-outline" tone="apricot" />}
            title={t('editor.addClient', {name: typed})}
            subtitle={t('clients.new')}
            onPress={() => choose({id: newId(), name: typed})}
          />
        </View>
      )}
    </Panel>
  );
};

const ClientPicker = ({form, startsFocused}) => {
  const {clientId, clientName} = useFields(form, ['clientId', 'clientName']);
  const [autoFocus, setAutoFocus] = useState(startsFocused);
  const change = () => {
    setAutoFocus(true);
    fillIn(form, {clientId: null, clientName: ''});
  };
  return clientId ? (
    <ChosenClient id={clientId} name={clientName} onChange={change} />
  ) : (
    <ClientSearch
      form={form}
      typed={cleanLine(clientName)}
      autoFocus={autoFocus}
    />
  );
};

const styles = StyleSheet.create({
  matches: {marginTop: -8, marginBottom: -12},
});

export default memo(ClientPicker);
