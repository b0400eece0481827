import {useCallback, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {LinkButton} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Loaded} from '../../components/Loaded';
import {Notice} from '../../components/Notice';
import {CardsSkeleton, ProductGrid} from '../../components/ProductGrid';
import {usePullToRefresh} from '../../components/usePullToRefresh';
import {useFavouritesQuery} from '../../features/favourites/useFavouritesSync';
import {useLocale} from '../../i18n/useLocale';
import {useCatalogueRead} from '../../queries/catalogue';
import {openTab} from '../../services/navigator';
import {selectUser} from '../../store/account';
import {selectFavouriteIds} from '../../store/favourites';
import {space} from '../../theme';
import {FavouriteCard} from './FavouriteCard';
import {RetiredFavourite} from './RetiredFavourite';

function WhereKept({isGuest, sync}) {
  const {t} = useLocale();
  if (isGuest) {
    return (
      <Notice icon="cellphone" text={t('favourites.guest')}>
        <LinkButton
          title={t('favourites.signIn')}
          onPress={() => openTab('Account')}
          style={styles.link}
        />
      </Notice>
    );
  }
  // With no answer at all, the Offline banner has already said so.
  return sync.error?.status ? (
    <Notice tone="warning" text={t('favourites.unsynced')}>
      <LinkButton
        title={t('common.retry')}
        onPress={sync.refetch}
        style={styles.link}
      />
    </Notice>
  ) : null;
}

function Favourites({catalogueRead}) {
  const {t} = useLocale();
  const {productsById, notesById} = catalogueRead.data;
  const ids = useSelector(selectFavouriteIds);
  const isGuest = useSelector(state => !selectUser(state));
  const sync = useFavouritesQuery();
  const refreshControl = usePullToRefresh({
    isFetching: sync.isFetching || catalogueRead.isFetching,
    retry() {
      catalogueRead.retry();
      if (!isGuest) {
        sync.refetch();
      }
    },
  });
  const products = useMemo(
    () => ids.map(id => productsById.get(id)).filter(Boolean),
    [ids, productsById],
  );
  const renderCard = useCallback(
    (product, width) => <FavouriteCard {...{product, width, notesById}} />,
    [notesById],
  );

  // An empty list is only believed once the account's own has been asked for.
  const firstSync = {
    data: isGuest ? 0 : sync.currentData,
    error: sync.error,
    isFetching: sync.isFetching,
    retry: sync.refetch,
  };
  const empty = (
    <Loaded read={firstSync} skeleton={<CardsSkeleton />}>
      {() => (
        <EmptyState
          icon="heart-outline"
          title={t('favourites.empty')}
          text={t('favourites.emptyText')}
          actionTitle={t('catalogue.browse')}
          onAction={() => openTab('Catalogue')}
        />
      )}
    </Loaded>
  );
  return (
    <ProductGrid
      {...{products, renderCard, refreshControl}}
      style={styles.grid}
      empty={ids.length === 0 ? empty : null}
      footer={
        ids.length > 0 ? (
          <View style={styles.footer}>
            {ids
              .filter(id => !productsById.has(id))
              .map(id => (
                <RetiredFavourite key={id} id={id} />
              ))}
            <WhereKept isGuest={isGuest} sync={sync} />
          </View>
        ) : null
      }
    />
  );
}

export function FavouritesScreen() {
  const read = useCatalogueRead();
  return (
    <Loaded read={read} skeleton={<CardsSkeleton />}>
      {() => <Favourites catalogueRead={read} />}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  grid: {marginTop: space.sm},
  footer: {
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingBottom: space.gutter,
  },
  link: {marginBottom: -space.md},
});
