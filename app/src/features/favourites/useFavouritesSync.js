import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import {syncFavourites} from '../../queries/favourites';
import {selectUser} from '../../store/account';
import {
  selectUnsentAdditions,
  selectUnsentRemovals,
} from '../../store/favourites';

const RETRY_MS = 10_000;

const selectHasUnsent = state =>
  selectUnsentAdditions(state).length + selectUnsentRemovals(state).length > 0;

/** A guest's favourites have no server side, so their query stays idle. */
export function useFavouritesQuery() {
  const userId = useSelector(state => selectUser(state)?.id);
  return syncFavourites.useQuery(userId, {skip: !userId});
}

/** Merges a guest's favourites at sign-in, then sends each change as it is made. */
export function useFavouritesSync() {
  const {status, requestId, refetch} = useFavouritesQuery();
  const hasUnsent = useSelector(selectHasUnsent);
  useEffect(() => {
    if (!hasUnsent || !['fulfilled', 'rejected'].includes(status)) {
      return undefined;
    }
    const timer = setTimeout(refetch, status === 'rejected' ? RETRY_MS : 0);
    return () => clearTimeout(timer);
  }, [hasUnsent, status, requestId, refetch]);
}
