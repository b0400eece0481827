import {POINTS} from '@fragrance-shop/rules';
import {useState} from 'react';
import {CashOnDelivery} from '../../components/orders/CashOnDelivery';
import {OrderLine} from '../../components/orders/OrderLines';
import {OrderTotals} from '../../components/orders/OrderTotals';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {CartGate} from '../../features/cart/CartGate';
import {LineWarning} from '../../features/cart/LineWarning';
import {PointsField} from '../../features/cart/PointsField';
import {useLineFacts} from '../../features/cart/useLineFacts';
import {usePricedCart} from '../../features/cart/usePricedCart';
import {useLocale} from '../../i18n/useLocale';
import {DeliverySection} from './DeliverySection';
import {PlaceOrderBar} from './PlaceOrderBar';
import {useAddressForm} from './useAddressForm';

function CheckoutLine({entry}) {
  const facts = useLineFacts(entry.line);
  return (
    <OrderLine line={{...facts, unitPriceEGP: entry.unitPriceEGP}}>
      <LineWarning entry={entry} />
    </OrderLine>
  );
}

function Checkout() {
  const {t} = useLocale();
  const cart = usePricedCart();
  const form = useAddressForm();
  const [cameWithPoints] = useState(cart.points.typed !== '');
  return (
    <Screen footer={<PlaceOrderBar form={form} cart={cart} />}>
      <DeliverySection form={form} delivery={cart.delivery} />
      <Section title={t('orders.payment')}>
        <CashOnDelivery text={t('checkout.payOnArrival')} />
        {cameWithPoints || cart.points.balance >= POINTS.step ? (
          <PointsField cart={cart} />
        ) : null}
      </Section>
      <Section title={t('checkout.summary')}>
        {cart.entries.map(entry => (
          <CheckoutLine key={entry.line.id} entry={entry} />
        ))}
        <OrderTotals totals={cart.totals} />
      </Section>
    </Screen>
  );
}

export const CheckoutScreen = () => (
  <CartGate>
    <Checkout />
  </CartGate>
);
