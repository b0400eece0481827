import {LIMITS} from '@fragrance-shop/rules';
import {useStore} from 'react-redux';
import {showToast} from '../../components/Toast';
import {useLocale} from '../../i18n/useLocale';
import {lineRemoved, lineRestored, selectCartLines} from '../../store/cart';
import {selectPendingOrder} from '../../store/checkout';

// Undo stays on screen for some seconds, in which the cart can fill up or be ordered.
function canRestore(state, line) {
  const lines = selectCartLines(state);
  return (
    !selectPendingOrder(state) &&
    lines.length < LIMITS.orderLines &&
    !lines.some(({id}) => id === line.id)
  );
}

export function useRemoveLine() {
  const {t, isolate} = useLocale();
  const {dispatch, getState} = useStore();
  return (line, name) => {
    const index = selectCartLines(getState()).findIndex(
      ({id}) => id === line.id,
    );
    if (index < 0) {
      return;
    }
    dispatch(lineRemoved(line.id));
    showToast(t('cart.removed', {name: isolate(name)}), {
      title: t('common.undo'),
      onPress() {
        if (canRestore(getState(), line)) {
          dispatch(lineRestored({line, index}));
        }
      },
    });
  };
}
