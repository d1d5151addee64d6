// What the screens read. An entry lives while a screen shows it, and is read
// again after every commit.
import {createApi} from '@reduxjs/toolkit/query/react';
import {ensure} from '~domain/errors';
import {restoreReversal} from '~services/backup/restore';
import {viewDocument} from '~services/documents';
import {readImage} from '~services/images';
import {readNumbering, upcomingNumber} from '~services/numbering';
import {plainError} from '../plainError';

const OPEN_DOCUMENTS = 'openDocuments';
const PAGE_SIZE = 30;

const baseQuery = (read, {extra: app}) =>
  read(app).then(
    data => ({data}),
    error => ({error: plainError(error)}),
  );

const fromService = service => ({
  query: argument => app => service(app, argument),
});

const fromDatabase = read =>
  fromService(({database}, argument) =>
    database.read(repositories => read(repositories, argument)),
  );

const pagesOf = pageFrom => ({
  ...fromDatabase((repositories, {queryArg, pageParam: after}) =>
    pageFrom(repositories)({...queryArg, after, limit: PAGE_SIZE}),
  ),
  infiniteQueryOptions: {
    initialPageParam: null,
    getNextPageParam: page => page[PAGE_SIZE - 1],
  },
});

const READS = {
  overview: fromDatabase(async (repositories, scope) => ({
    ...scope,
    ...(await repositories.sums.dashboard(scope)),
    recent: await repositories.documentLists.newest(5),
    unsavedWork: await repositories.unsavedWork.list(),
    backup: await repositories.backupState.get(),
  })),
  counts: fromDatabase(({sums}) => sums.counts()),

  documents: pagesOf(({documentLists}) => documentLists.page),
  document: {...fromService(viewDocument), providesTags: [OPEN_DOCUMENTS]},
  itemSuggestions: fromDatabase(({lines}, query) => lines.suggest(query)),

  clients: pagesOf(({clients}) => clients.page),
  client: fromDatabase(({clients}, id) => clients.find(id)),
  clientAccount: fromDatabase(async ({clients, sums}, id) => {
    const client = await clients.find(id);
    ensure(client, 'notFound');
    return {client, sums: await sums.forClient(id)};
  }),
  clientSuggestions: fromDatabase(({clients}, typed) =>
    clients.suggest(typed, 3),
  ),
  namesakes: fromDatabase(({clients}, name) => clients.named(name)),

  presets: pagesOf(({presets}) => presets.page),
  favouritePresets: fromDatabase(({presets}) => presets.mostUsed(8)),

  numbering: fromDatabase(readNumbering),
  upcomingNumber: fromDatabase((repositories, {type, year}) =>
    upcomingNumber(repositories, type, year),
  ),
  register: pagesOf(({numbers}) => numbers.pageOfType),

  image: fromService(readImage),
  backupState: fromDatabase(({backupState}) => backupState.get()),
  restoreReversal: fromService(restoreReversal),
};

export const readsSlice = createApi({
  reducerPath: 'reads',
  baseQuery,
  tagTypes: [...Object.keys(READS), OPEN_DOCUMENTS],
  keepUnusedDataFor: 0,
  invalidationBehavior: 'immediately',
  endpoints: build =>
    Object.fromEntries(
      Object.entries(READS).map(([name, read]) => {
        const kind = read.infiniteQueryOptions ? 'infiniteQuery' : 'query';
        return [name, build[kind]({providesTags: [name], ...read})];
      }),
    ),
});

export const readAgain = name => readsSlice.util.invalidateTags([name]);

/**
 * A job waits for this before it ends, so that the next screen, which may be the
 * signature pad, never starts from a document as it was.
 */
export const readDocumentsAgain = () => dispatch => {
  dispatch(readAgain(OPEN_DOCUMENTS));
  return Promise.all(dispatch(readsSlice.util.getRunningQueriesThunk()));
};
