import {OPEN_ORDER_STATUSES} from '@fragrance-shop/rules';
import {CashOnDelivery} from '../../components/orders/CashOnDelivery';
import {OrderLines} from '../../components/orders/OrderLines';
import {OrderTotals} from '../../components/orders/OrderTotals';
import {Section} from '../../components/Section';
import {useLocale} from '../../i18n/useLocale';
import {AddressLines} from '../addresses/AddressLines';

/** What was ordered, what it costs and where it goes. */
export function OrderContents({order}) {
  const {t, money} = useLocale();
  const isDue = OPEN_ORDER_STATUSES.includes(order.status);
  return (
    <>
      <Section title={t('orders.items')}>
        <OrderLines items={order.items} />
        <OrderTotals totals={order} />
        <CashOnDelivery
          text={
            isDue ? t('orders.haveReady', {total: money(order.total)}) : null
          }
        />
      </Section>
      <Section title={t('checkout.address')}>
        <AddressLines address={order.addressSnapshot} />
      </Section>
    </>
  );
}
