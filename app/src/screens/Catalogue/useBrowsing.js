import {FAMILIES} from '@fragrance-shop/rules';
import {useEffect, useReducer} from 'react';
import {NO_FILTERS} from '../../search/filters';

export const CLEARED = {typed: '', noteId: null, filters: NO_FILTERS};

/** A link that names a family, a note or words starts afresh; any other leaves things as they are. */
function askedBy({family, note, q} = {}) {
  if ([family, note, q].every(value => value === undefined)) {
    return null;
  }
  return {
    typed: typeof q === 'string' ? q : '',
    noteId: note,
    filters: {...NO_FILTERS, family: FAMILIES.filter(each => each === family)},
  };
}

/** What the shopper has typed, filtered and sorted by, and a function that changes any of it. */
export function useBrowsing(params) {
  const [browsing, change] = useReducer(
    (state, changes) => ({...state, ...changes}),
    {...CLEARED, sort: 'featured', ...askedBy(params)},
  );
  useEffect(() => {
    const asked = askedBy(params);
    if (asked) {
      change(asked);
    }
  }, [params]);
  return [browsing, change];
}
