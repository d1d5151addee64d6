// Steps that several jobs take inside their transaction.
import {conflictsIn} from '~domain/drafts';
import {ensure} from '~domain/errors';
import {FREE_QUOTES} from '~domain/limits';
import {fieldsOf, letterheadSchema, partySchema} from '~domain/schemas';
import {ensureCan, ensureComplete} from '~domain/status';
import {calculateTotals} from '~domain/totals';
import {takeNumber} from './numbering';

export const requireDocument = async ({documents}, id) => {
  const document = await documents.find(id);
  ensure(document, 'notFound');
  return document;
};

export const withTotals = content => {
  const totals = calculateTotals(content);
  const [conflict] = Object.values(conflictsIn(content, totals));
  ensure(!conflict, conflict);
  return {...content, ...totals};
};

export const ensureRoomForQuote = async ({sums}) => {
  const {isPro, quoteCount} = await sums.counts();
  ensure(isPro || quoteCount < FREE_QUOTES, 'quoteLimit');
};

/** Checks the free limit, takes a number, and writes a draft unless told otherwise. */
export const addDocument = async (repositories, content, now) => {
  if (content.type === 'quote') {
    await ensureRoomForQuote(repositories);
  }
  const document = {
    status: 'draft',
    ...withTotals(content),
    ...(await takeNumber(repositories, content, now)),
    createdAt: now,
    updatedAt: now,
  };
  await repositories.lines.addFor([document]);
  await repositories.documents.add([document]);
  return {id: document.id, number: document.number};
};

/** Today's client and business blocks, as the columns that freeze them. */
export const freeze = async ({settings, letterheads}, document) => {
  ensureComplete(document);
  return {
    frozenClient: fieldsOf(partySchema, document.client),
    letterheadId: await letterheads.idOf(
      fieldsOf(letterheadSchema, await settings.get()),
    ),
  };
};

/** One transaction that applies `changesFor`'s result if the status allows `action`. */
export const changeDocument = ({database}, id, action, changesFor) =>
  database.write(async (repositories, now) => {
    const document = await requireDocument(repositories, id);
    ensureCan(document, action);
    await repositories.documents.update(document, {
      ...(await changesFor(repositories, document, now)),
      updatedAt: now,
    });
  });
