import {useSelector} from 'react-redux';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {PermissionHint} from '../../features/orders/PermissionHint';
import {useLocale} from '../../i18n/useLocale';
import {getOrders} from '../../queries/orders';
import {usePagedRead} from '../../queries/useRead';
import {openTab} from '../../services/navigator';
import {selectOrderNotices} from '../../store/preferences';
import {OrderCard} from './OrderCard';

export function OrdersScreen({navigation}) {
  const {t} = useLocale();
  const wantsNotices = useSelector(selectOrderNotices);
  return (
    <PagedList
      read={usePagedRead(getOrders)}
      header={wantsNotices ? <PermissionHint /> : null}
      empty={
        <EmptyState
          icon="package-variant"
          title={t('orders.empty.title')}
          text={t('orders.empty.text')}
          actionTitle={t('cart.browse')}
          onAction={() => openTab('Catalogue')}
        />
      }
      renderItem={order => (
        <OrderCard
          order={order}
          onPress={() => navigation.navigate('OrderDetail', {id: order.id})}
        />
      )}
    />
  );
}
