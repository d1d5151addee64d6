import {dayOf, momentOf} from '~domain/dates';
import {copyContent, startingDates} from '~domain/drafts';
import {ensure} from '~domain/errors';
import {newId} from '~domain/ids';
import {accept, draftSchema} from '~domain/schemas';
import {can, ensureCan} from '~domain/status';
import {addDocument, requireDocument, withTotals} from './documentSteps';

const findClient = async (clients, {id, name}) => {
  if (id) {
    return clients.find(id);
  }
  const namesakes = name ? await clients.named(name) : [];
  ensure(namesakes.length < 2, 'severalClients', {field: 'clientName'});
  return namesakes[0];
};

/** The chosen client, the one with the typed name, or a new one of that name. */
const clientFor = async ({clients}, {id, name}, now) => {
  const found = await findClient(clients, {id, name});
  if (found || !name) {
    return found ?? null;
  }
  const client = {id: id ?? newId(), name, createdAt: now};
  await clients.add([client]);
  return client;
};

/** The editor makes up the id, so saving the same draft twice gives one document. */
export const saveDraft = ({database}, input) =>
  database.write(async (repositories, now) => {
    const {documents, lines, unsavedWork} = repositories;
    const draft = accept(draftSchema, input);
    const stored = await documents.find(draft.id);
    const client = await clientFor(
      repositories,
      {id: draft.clientId, name: draft.clientName},
      now,
    );
    const content = {...draft, client, clientId: client?.id ?? null};
    await unsavedWork.discard(draft.id);
    if (!stored) {
      return addDocument(repositories, content, now);
    }
    ensureCan(stored, 'edit');
    await lines.forget(stored);
    await lines.removeFor(stored);
    await lines.addFor([{...content, serial: stored.serial}]);
    await documents.update(stored, {...withTotals(content), updatedAt: now});
    return {id: stored.id, number: stored.number};
  });

export const duplicateDocument = ({database, device}, {id, declineOriginal}) =>
  database.write(async (repositories, now) => {
    const original = await requireDocument(repositories, id);
    if (declineOriginal) {
      ensureCan(original, 'decline');
      await repositories.documents.update(original, {
        status: 'declined',
        updatedAt: now,
      });
    }
    const dates = startingDates(
      original.type,
      await repositories.settings.get(),
      dayOf(device.clock.now()),
    );
    const copy = copyContent(original, {...dates, serviceDate: null});
    return addDocument(repositories, {...copy, client: original.client}, now);
  });

/**
 * What the editor starts from: `{work}` that was kept unsaved, or the stored
 * `{draft}`. Work on a document that has since been locked becomes a new one.
 */
export const openDraft = ({database, device}, id) =>
  database.housekeep(async repositories => {
    const {documents, unsavedWork} = repositories;
    const work = await unsavedWork.find(id);
    if (!work) {
      const draft = await requireDocument(repositories, id);
      ensureCan(draft, 'edit');
      return {draft};
    }
    const draft = await documents.find(id);
    if (!draft || can(draft, 'edit')) {
      return {draft, work};
    }
    const moved = {...work, fields: {...work.fields, id: newId()}};
    await unsavedWork.discard(id);
    await unsavedWork.keep(moved, momentOf(device.clock.now()));
    return {work: moved};
  });
