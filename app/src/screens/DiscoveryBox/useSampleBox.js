import {LIMITS} from '@fragrance-shop/rules';
import {createSelector} from '@reduxjs/toolkit';
import {useMemo} from 'react';
import {useSelector, useStore} from 'react-redux';
import {showToast} from '../../components/Toast';
import {useLocale} from '../../i18n/useLocale';
import {selectCatalogue} from '../../queries/catalogue';
import {samplesChosen, selectSampleIds} from '../../store/sampleBox';

/** A sample that the shop has stopped offering drops out of the box. */
const selectOfferedIds = createSelector(
  selectSampleIds,
  selectCatalogue,
  (ids, {productsById}) => ids.filter(id => productsById.get(id)?.isSample),
);

export function useSampleBox() {
  const {t} = useLocale();
  const store = useStore();
  const ids = useSelector(selectOfferedIds);
  // These read the store, not the last render, so that quick taps cannot overfill the box.
  const actions = useMemo(() => {
    const current = () => selectOfferedIds(store.getState());
    const choose = chosen => store.dispatch(samplesChosen(chosen));
    function add(id) {
      if (current().includes(id)) {
        return;
      }
      if (current().length < LIMITS.boxSamples.max) {
        choose([...current(), id]);
      } else {
        showToast(t('discovery.full', LIMITS.boxSamples));
      }
    }
    const remove = id => choose(current().filter(each => each !== id));
    return {
      add,
      remove,
      toggle: ({id}) => (current().includes(id) ? remove(id) : add(id)),
      /** Empties the box if it held something and `take(ids)` accepts it. */
      handOver(take) {
        if (current().length > 0 && take(current())) {
          choose([]);
        }
      },
    };
  }, [store, t]);
  return {ids, ...actions};
}
