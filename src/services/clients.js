import {ensure} from '~domain/errors';
import {accept, clientSchema} from '~domain/schemas';

export const saveClient = ({database}, input) =>
  database.write(async ({clients, documents}, now) => {
    const client = accept(clientSchema, input);
    const stored = await clients.find(client.id);
    await clients.save({...client, createdAt: now});
    if (stored && stored.name !== client.name) {
      await documents.moveToClient(client.id, client);
    }
    return client;
  });

export const deleteClient = ({database}, id) =>
  database.write(async ({clients, documentLists}) => {
    const documents = await documentLists.page({clientId: id, limit: 1});
    ensure(documents.length === 0, 'clientHasDocuments');
    await clients.remove(id);
  });

export const reassignDocuments = ({database}, {fromId, toId}) =>
  database.write(async ({clients, documents}) => {
    const client = await clients.find(toId);
    ensure(client, 'notFound');
    await documents.moveToClient(fromId, client);
  });
