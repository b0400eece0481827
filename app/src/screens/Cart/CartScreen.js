import {pointsEarned} from '@fragrance-shop/rules';
import {useNavigation} from '@react-navigation/native';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from '../../components/Button';
import {SelectField} from '../../components/form/SelectField';
import {OrderTotals} from '../../components/orders/OrderTotals';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {governorateOptions} from '../../features/addresses/addressText';
import {CartGate} from '../../features/cart/CartGate';
import {PointsField} from '../../features/cart/PointsField';
import {usePricedCart} from '../../features/cart/usePricedCart';
import {useLocale} from '../../i18n/useLocale';
import {selectSettings} from '../../queries/catalogue';
import {selectUser} from '../../store/account';
import {governorateChosen} from '../../store/checkout';
import {CartLine} from './CartLine';

function GovernorateField({value}) {
  const locale = useLocale();
  const dispatch = useDispatch();
  const fees = useSelector(selectSettings)?.deliveryFeesEGP;
  return (
    <SelectField
      label={locale.t('cart.deliverTo')}
      value={value}
      options={governorateOptions(locale).map(option => ({
        ...option,
        detail: fees && locale.money(fees[option.value]),
      }))}
      onChange={code => dispatch(governorateChosen(code))}
    />
  );
}

function Cart() {
  const {t, money} = useLocale();
  const navigation = useNavigation();
  const user = useSelector(selectUser);
  const cart = usePricedCart();
  const {entries, totals, obstacle} = cart;
  const earned = pointsEarned(totals.subtotal);
  return (
    <Screen
      footer={
        <>
          {obstacle ? (
            <Text variant="small" color="secondary" center>
              {t(`cart.obstacle.${obstacle}`)}
            </Text>
          ) : null}
          <Button
            title={t('cart.checkout', {total: money(totals.total)})}
            disabled={Boolean(obstacle)}
            onPress={() => navigation.navigate('Checkout')}
          />
        </>
      }>
      {entries.map(entry => (
        <CartLine key={entry.line.id} entry={entry} />
      ))}
      <GovernorateField value={cart.delivery.governorate} />
      {user ? <PointsField cart={cart} /> : null}
      <OrderTotals totals={totals} />
      {earned > 0 ? (
        <Text variant="small" color="muted">
          {t(user ? 'cart.earns' : 'cart.earnsAsGuest', {
            points: t('common.points', {count: earned}),
          })}
        </Text>
      ) : null}
    </Screen>
  );
}

export const CartScreen = () => (
  <CartGate>
    <Cart />
  </CartGate>
);
