import {memo, useCallback, useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {ProductGrid} from '../../components/ProductGrid';
import {Text} from '../../components/Text';
import {usePullToRefresh} from '../../components/usePullToRefresh';
import {NoMatch} from '../../features/catalogue/NoMatch';
import {ShopCard} from '../../features/catalogue/ShopCard';
import {useMatchLine} from '../../features/catalogue/useMatchLine';
import {useLocale} from '../../i18n/useLocale';
import {useCatalogue, useCatalogueRead} from '../../queries/catalogue';
import {
  applyFilters,
  cheapestSize,
  sortProducts,
  withNote,
} from '../../search/filters';
import {space} from '../../theme';
import {RefineBar} from './RefineBar';
import {CLEARED} from './useBrowsing';

function ResultCount({count, isCorrected}) {
  const {t} = useLocale();
  return (
    <Text variant="small" color="muted" aria-live="polite" style={styles.count}>
      {t(isCorrected ? 'catalogue.closestCount' : 'catalogue.count', {count})}
    </Text>
  );
}

export const Results = memo(function Results({
  search,
  note,
  filters,
  sort,
  change,
}) {
  const {t, money} = useLocale();
  const {notesById} = useCatalogue();
  const refreshControl = usePullToRefresh(useCatalogueRead());
  const matchLine = useMatchLine(search);
  const found = useMemo(
    () => (note ? withNote(search.products, note.id) : search.products),
    [search, note],
  );
  const products = useMemo(() => {
    const kept = applyFilters(found, filters);
    // A search comes best match first, with featured products leading each tie.
    return sort === 'featured' ? kept : sortProducts(kept, sort, filters.price);
  }, [found, filters, sort]);

  const renderCard = useCallback(
    (product, width) => {
      // Under a price filter, a card shows the size that let it through.
      const size =
        filters.price.length > 0 && cheapestSize(product, filters.price);
      const price = size
        ? t('catalogue.sizePrice', {ml: size.ml, price: money(size.priceEGP)})
        : undefined;
      return (
        <ShopCard
          {...{product, width, notesById, price}}
          eyebrow={matchLine(product)}
        />
      );
    },
    [filters.price, matchLine, money, notesById, t],
  );

  return (
    <>
      <ProductGrid
        {...{products, renderCard, refreshControl}}
        viewKey={JSON.stringify([search.query, note?.id, filters, sort])}
        header={
          products.length > 0 ? (
            <ResultCount
              count={products.length}
              isCorrected={search.isCorrected}
            />
          ) : null
        }
        empty={
          <NoMatch
            search={search}
            actionTitle={t('catalogue.clearFilters')}
            onAction={() => change(CLEARED)}
          />
        }
      />
      <RefineBar
        {...{found, filters, sort, change}}
        isSearching={search.query !== ''}
      />
    </>
  );
});

const styles = StyleSheet.create({
  count: {paddingHorizontal: space.gutter, paddingBottom: space.sm},
});
