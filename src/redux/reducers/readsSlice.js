// What the screens read. An entry lives while a screen shows it, and is read
// again after every commit.
import {createApi} from '@reduxjs/toolkit/query/react';
import {ensure} from '~domain/errors';
import {restoreReversal} from '~services/backup/restore';
import {viewDocument} from '~services/documents';
import {readImage} from '~services/images';
import {readNumbering, upcomingNumber} from '~services/numbering';
import {plainError} from '../plainError';

export const STORED = ['stored'];
const PAGE_SIZE = 30;

const baseQuery = (read, {extra: app}) =>
  read(app).then(
    data => ({data}),
    error => ({error: plainError(error)}),
  );

export const readsSlice = createApi({
  reducerPath: 'reads',
  baseQuery,
  tagTypes: STORED,
  keepUnusedDataFor: 0,
  endpoints: build => {
    const fromService = service =>
      build.query({
        query: argument => app => service(app, argument),
        providesTags: STORED,
      });
    const fromDatabase = read =>
      fromService(({database}, argument) =>
        database.read(repositories => read(repositories, argument)),
      );
    const pagesOf = pageFrom =>
      build.infiniteQuery({
        query:
          ({queryArg, pageParam: after}) =>
          ({database}) =>
            database.read(repositories =>
              pageFrom(repositories)({...queryArg, after, limit: PAGE_SIZE}),
            ),
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: page => page[PAGE_SIZE - 1],
        },
        providesTags: STORED,
      });

    return {
      overview: fromDatabase(async (repositories, scope) => ({
        ...(await repositories.sums.dashboard(scope)),
        recent: await repositories.documentLists.newest(5),
        unsavedWork: await repositories.unsavedWork.list(),
        backup: await repositories.backupState.get(),
      })),
      counts: fromDatabase(({sums}) => sums.counts()),

      documents: pagesOf(({documentLists}) => documentLists.page),
      document: fromService(viewDocument),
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
  },
});
