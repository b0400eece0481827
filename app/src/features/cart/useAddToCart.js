import {LIMITS} from '@fragrance-shop/rules';
import {useNavigation} from '@react-navigation/native';
import {useStore} from 'react-redux';
import {v4 as uuid} from 'uuid';
import {showToast} from '../../components/Toast';
import {useLocale} from '../../i18n/useLocale';
import {selectCatalogue} from '../../queries/catalogue';
import {lineAdded, lineChanged, selectCartLines} from '../../store/cart';
import {selectPendingOrder} from '../../store/checkout';

const identity = ({type, refId, sizeMl, scent, sampleIds}) =>
  JSON.stringify([type, refId, sizeMl, scent, sampleIds?.slice().sort()]);

/** A retired product leaves the catalogue, so its line has to remember what it was called. */
function withNames(item, {productsById}) {
  const {refId, scent, sampleIds = []} = item;
  const names = [refId, scent?.mixA, scent?.mixB, ...sampleIds]
    .map(id => productsById.get(id))
    .filter(Boolean)
    .map(({id, name, nameAr}) => [id, {name, nameAr}]);
  return {...item, names: Object.fromEntries(names)};
}

function planAddition(state, addition, replaceId) {
  const item = withNames(addition, selectCatalogue(state));
  const lines = selectCartLines(state);
  const twin = lines.find(line => identity(line) === identity(item));
  if (selectPendingOrder(state)) {
    return {says: 'cartLocked'};
  }
  if (lines.some(line => line.id === replaceId)) {
    return {says: 'cartUpdated', action: lineChanged({...item, id: replaceId})};
  }
  if (twin?.qty >= LIMITS.qty.max) {
    return {says: 'cartLineFull', max: LIMITS.qty.max};
  }
  if (!twin && lines.length >= LIMITS.orderLines) {
    return {says: 'cartFull', max: LIMITS.orderLines};
  }
  return {
    says: 'addedToCart',
    action: twin
      ? lineChanged({...item, id: twin.id, qty: twin.qty + 1})
      : lineAdded({...item, id: uuid(), qty: 1}),
  };
}

/**
 * Returns `add(item, {replaceId, quiet})` for an order item with its `unitPriceEGP` and no
 * `qty`. It answers whether the cart took the item; a refusal always gets a toast.
 */
export function useAddToCart() {
  const {t} = useLocale();
  const store = useStore();
  const navigation = useNavigation();
  return (item, {replaceId, quiet} = {}) => {
    const {says, max, action} = planAddition(store.getState(), item, replaceId);
    if (action) {
      store.dispatch(action);
    }
    if (!action || !quiet) {
      showToast(t(`common.${says}`, {max}), {
        title: t('common.viewCart'),
        onPress: () => navigation.navigate('Cart', undefined, {pop: true}),
      });
    }
    return Boolean(action);
  };
}
