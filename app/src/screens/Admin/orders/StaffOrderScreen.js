import {nextStatuses, OPEN_ORDER_STATUSES} from '@fragrance-shop/rules';
import {View} from 'react-native';
import {Loaded} from '../../../components/Loaded';
import {CashOnDelivery} from '../../../components/orders/CashOnDelivery';
import {OrderLines} from '../../../components/orders/OrderLines';
import {OrderTimeline} from '../../../components/orders/OrderTimeline';
import {OrderTotals} from '../../../components/orders/OrderTotals';
import {StatusPill} from '../../../components/orders/StatusPill';
import {Screen} from '../../../components/Screen';
import {Section} from '../../../components/Section';
import {AddressLines} from '../../../features/addresses/AddressLines';
import {useLocale} from '../../../i18n/useLocale';
import {changeOrderStatus, getOrder} from '../../../queries/orders';
import {useRead} from '../../../queries/useRead';
import {ContactLinks} from '../ContactLinks';
import {StepButtons} from '../StepButtons';

const UNDOING = ['cancelled', 'returned'];

const stepsOf = ({id, number, status: from, total}, {t, money}) =>
  nextStatuses(from, 'staff').map(status => ({
    title: t(`admin.orders.step.${status}`),
    kind: UNDOING.includes(status) ? 'danger' : 'main',
    request: {id, status, from},
    confirm: !OPEN_ORDER_STATUSES.includes(status) && {
      title: t(`admin.orders.confirm.${status}.title`, {number}),
      text: t(`admin.orders.confirm.${status}.text`, {total: money(total)}),
      confirmTitle: t(`admin.orders.confirm.${status}.yes`),
      keepTitle: t('admin.notNow'),
    },
  }));

function StaffOrder({order}) {
  const locale = useLocale();
  const {t, money} = locale;
  const {number, status, addressSnapshot: address} = order;
  const steps = stepsOf(order, locale);
  return (
    <Screen
      footer={
        steps.length > 0 ? (
          <StepButtons endpoint={changeOrderStatus} steps={steps} />
        ) : null
      }>
      <Section
        title={t('admin.orders.number', {number})}
        action={
          <View>
            <StatusPill status={status} />
          </View>
        }>
        {OPEN_ORDER_STATUSES.includes(status) ? (
          <CashOnDelivery
            text={t('admin.orders.collect', {total: money(order.total)})}
          />
        ) : null}
      </Section>
      <Section title={t('admin.orders.pack')}>
        <OrderLines items={order.items} />
        <OrderTotals totals={order} />
      </Section>
      <Section title={t('admin.orders.deliverTo')}>
        <AddressLines address={address} />
        {address.phone ? (
          <ContactLinks
            phone={address.phone}
            message={t('admin.orders.message', {number})}
          />
        ) : null}
      </Section>
      <Section title={t('admin.orders.history')}>
        <OrderTimeline history={order.history} />
      </Section>
    </Screen>
  );
}

export function StaffOrderScreen({route}) {
  return (
    <Loaded read={useRead(getOrder, route.params.id)}>
      {order => <StaffOrder order={order} />}
    </Loaded>
  );
}
