import {useDeferredValue, useEffect, useMemo, useState} from 'react';
import {sortProducts} from './filters.js';
import {buildProductIndex} from './productIndex.js';
import {searchProducts} from './searchProducts.js';
import {wordsOf} from './words.js';

const SLICE_MS = 6;

// Every screen that searches the same catalogue shares one index.
let latest = null;

/** Built after the first draw, a slice at a time, so that neither it nor typing waits. */
function useProductIndex(products, notes) {
  const [built, setBuilt] = useState(latest);
  useEffect(() => {
    if (latest?.products === products && latest.notes === notes) {
      setBuilt(latest);
      return undefined;
    }
    const steps = buildProductIndex(sortProducts(products, 'featured'), notes);
    let timer = setTimeout(function work() {
      const pauseAt = Date.now() + SLICE_MS;
      let step = steps.next();
      while (!step.done && Date.now() < pauseAt) {
        step = steps.next();
      }
      if (step.done) {
        latest = {products, notes, index: step.value};
        setBuilt(latest);
      } else {
        timer = setTimeout(work);
      }
    });
    return () => clearTimeout(timer);
  }, [products, notes]);
  return built?.products === products && built.notes === notes
    ? built.index
    : null;
}

const NOTHING_MATCHED = {isCorrected: false, notesMatched: () => []};

/**
 * Searches a catalogue behind the typing: `{query, products, isCorrected, notesMatched}`,
 * where `query` is '' if nothing searchable was typed. `isWaiting` until the index is built.
 */
export function useProductSearch({products, notes}, typed) {
  const deferred = useDeferredValue(typed);
  const query = wordsOf(deferred).length > 0 ? deferred.trim() : '';
  const index = useProductIndex(products, notes);
  const everything = useMemo(
    () => ({
      ...NOTHING_MATCHED,
      query: '',
      products: sortProducts(products, 'featured'),
    }),
    [products],
  );
  return useMemo(() => {
    if (query === '') {
      return everything;
    }
    return index
      ? {query, ...searchProducts(index, query)}
      : {...NOTHING_MATCHED, query, products: [], isWaiting: true};
  }, [everything, index, query]);
}
