import {useMemo} from 'react';
import {readsSlice} from '~redux/reducers/readsSlice';
import {useCatchUp} from './useCatchUp';

// Leaving out the fetching flags spares a render when a new read changes nothing.
const selectFromResult = ({data, error, hasNextPage}) => ({
  data,
  error,
  hasNextPage,
});

/** Reads one of readsSlice's entries. `data` stays until newer data replaces it. */
export const useRead = (name, argument, {skip = false} = {}) => {
  const {useQuery} = readsSlice.endpoints[name];
  const {data, error, refetch} = useQuery(argument, {skip, selectFromResult});
  useCatchUp(name);
  return {data: skip ? undefined : data, error, retry: refetch};
};

/** The same for a list that grows by pages. `data` is all the rows so far. */
export const usePages = (name, query) => {
  const {useInfiniteQuery} = readsSlice.endpoints[name];
  const {data, error, hasNextPage, refetch, fetchNextPage} = useInfiniteQuery(
    query,
    {selectFromResult},
  );
  useCatchUp(name);
  return {
    data: useMemo(() => data?.pages.flat(), [data]),
    error,
    retry: refetch,
    loadMore: () => hasNextPage && fetchNextPage(),
  };
};
