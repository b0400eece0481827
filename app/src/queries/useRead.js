import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {replyKey, selectReply} from '../store/replies';

function useLastGood(endpoint, arg, query) {
  const key = replyKey(endpoint.name, arg);
  const saved = useSelector(state => selectReply(state, key));
  return {
    data: query.currentData === undefined ? saved : query.currentData,
    error: query.error,
    isFetching: query.isFetching,
    retry: query.refetch,
  };
}

/** Reads an endpoint. `data` is the fresh reply or, until one comes, the one saved on the phone. */
export const useRead = (endpoint, arg, options) =>
  useLastGood(endpoint, arg, endpoint.useQuery(arg, options));

/** `useRead` for a `paged` endpoint: `data` is all the items so far. */
export function usePagedRead(endpoint, arg, options) {
  const query = endpoint.useInfiniteQuery(arg, options);
  const read = useLastGood(endpoint, arg, query);
  const pages = read.data?.pages;
  return {
    ...read,
    data: useMemo(() => pages?.flatMap(page => page.items), [pages]),
    firstPage: pages?.[0],
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    loadMore() {
      if (query.hasNextPage && !query.isFetching) {
        query.fetchNextPage();
      }
    },
  };
}

/** Several reads as one. `data` lists theirs once they all have some. */
export const allReads = reads => ({
  data: reads.every(read => read.data !== undefined)
    ? reads.map(read => read.data)
    : undefined,
  error: reads.find(read => read.error)?.error,
  isFetching: reads.some(read => read.isFetching),
  retry: () => reads.forEach(read => read.retry()),
});
