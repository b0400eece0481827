import {pointsSchema} from '@fragrance-shop/rules';
import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {api} from '../../queries/api';
import {useCatalogueRead} from '../../queries/catalogue';
import {getQuote, PRICE_TAGS} from '../../queries/orders';
import {getPoints} from '../../queries/rewards';
import {usePagedRead} from '../../queries/useRead';
import {selectUser} from '../../store/account';
import {selectCartLines, selectTypedPoints} from '../../store/cart';
import {itemOf, priceCart} from './priceCart';
import {useDelivery} from './useDelivery';

function usePoints() {
  const user = useSelector(selectUser);
  const typed = useSelector(selectTypedPoints);
  const {firstPage} = usePagedRead(getPoints, undefined, {skip: !user});
  const {data, error} = pointsSchema.safeParse(user ? typed : '');
  return {
    typed,
    asked: data ?? 0,
    problem: error && {code: error.issues[0].message},
    balance: user ? (firstPage?.balance ?? user.pointsBalance) : 0,
  };
}

function obstacleTo(entries, points) {
  if (entries.some(entry => entry.problem)) {
    return 'unavailable';
  }
  return points.problem ? 'points' : null;
}

/** The cart as Cart and Checkout show it. It must hold at least one line. */
export function usePricedCart() {
  const dispatch = useDispatch();
  const lines = useSelector(selectCartLines);
  const catalogue = useCatalogueRead().data;
  const delivery = useDelivery();
  const points = usePoints();
  const {governorate} = delivery;
  const request = {items: lines.map(itemOf), points: points.asked, governorate};
  const {currentData, error} = getQuote.useQuery(request);

  const deliveryFee = catalogue?.settings.deliveryFeesEGP[governorate];
  const {entries, totals, isPhoneStale} = priceCart({
    lines,
    catalogue,
    quote: error ? undefined : currentData,
    refusal: error,
    points: points.asked,
    balance: points.balance,
    deliveryFee,
  });

  useEffect(() => {
    if (isPhoneStale) {
      dispatch(api.util.invalidateTags(PRICE_TAGS));
    }
  }, [dispatch, isPhoneStale]);

  const knowsFee = deliveryFee !== undefined || (governorate && currentData);
  return {
    request,
    entries,
    totals: knowsFee ? totals : {...totals, deliveryFee: null},
    points,
    delivery,
    obstacle: obstacleTo(entries, points),
  };
}
