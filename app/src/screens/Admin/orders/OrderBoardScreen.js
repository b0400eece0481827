import {ORDER_STATUSES} from '@fragrance-shop/rules';
import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {EmptyState} from '../../../components/EmptyState';
import {PagedList} from '../../../components/PagedList';
import {SearchField} from '../../../components/SearchField';
import {useLocale} from '../../../i18n/useLocale';
import {getBoardOrders} from '../../../queries/admin';
import {usePagedRead} from '../../../queries/useRead';
import {space} from '../../../theme';
import {StatusFilter} from '../StatusFilter';
import {BoardRow} from './BoardRow';

const REFRESH_EVERY_MS = 15_000;

export function OrderBoardScreen({navigation}) {
  const {t, errorText, number} = useLocale();
  const [status, setStatus] = useState('placed');
  const [typed, setTyped] = useState('');
  const [search, setSearch] = useState('');
  const refreshing = {
    pollingInterval: useIsFocused() ? REFRESH_EVERY_MS : 0,
    skipPollingIfUnfocused: true,
  };

  const orders = usePagedRead(
    getBoardOrders,
    search ? {q: search} : {status},
    refreshing,
  );
  // Every page brings all the counts; the last ones stay up while another status loads.
  const [counts, setCounts] = useState();
  if (orders.firstPage && orders.firstPage.counts !== counts) {
    setCounts(orders.firstPage.counts);
  }
  const searchError = orders.error?.field ? orders.error : null;

  const titleOf = each =>
    counts
      ? t('admin.orders.counted', {
          status: t(`common.status.${each}`),
          total: number(counts[each]),
        })
      : t(`common.status.${each}`);

  return (
    <PagedList
      gap={0}
      read={searchError ? {...orders, data: []} : orders}
      header={
        <View style={styles.header}>
          <SearchField
            label={t('admin.orders.search')}
            placeholder={t('admin.orders.search')}
            value={typed}
            error={searchError ? errorText(searchError) : undefined}
            onChangeText={text => {
              setTyped(text);
              setSearch('');
            }}
            onSubmitEditing={() => setSearch(typed.trim())}
          />
          {search ? null : (
            <StatusFilter
              statuses={ORDER_STATUSES}
              value={status}
              onChange={setStatus}
              titleOf={titleOf}
            />
          )}
        </View>
      }
      empty={
        <EmptyState
          icon="clipboard-check-outline"
          title={t(search ? 'admin.orders.noMatch' : 'admin.orders.none')}
        />
      }
      renderItem={order => (
        <BoardRow
          order={order}
          onPress={() => navigation.navigate('AdminOrder', {id: order.id})}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({header: {gap: space.md}});
