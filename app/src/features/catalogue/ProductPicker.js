import {memo, useCallback, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {ProductCard} from '../../components/ProductCard';
import {ProductGrid} from '../../components/ProductGrid';
import {SearchField} from '../../components/SearchField';
import {useLocale} from '../../i18n/useLocale';
import {useProductSearch} from '../../search/useProductSearch';
import {space} from '../../theme';
import {NoMatch} from './NoMatch';
import {useMatchLine} from './useMatchLine';

const Choices = memo(function Choices({
  search,
  notesById,
  offers,
  chosenIds,
  role,
  price,
  onPick,
  onClear,
  bottomInset,
}) {
  const {t} = useLocale();
  const matchLine = useMatchLine(search);
  const products = useMemo(
    () => (offers ? search.products.filter(offers) : search.products),
    [search, offers],
  );
  const renderCard = useCallback(
    (product, width) => (
      <ProductCard
        {...{product, width, notesById, role, price}}
        eyebrow={matchLine(product)}
        chosen={chosenIds.includes(product.id)}
        onPress={onPick}
      />
    ),
    [notesById, role, price, matchLine, chosenIds, onPick],
  );
  return (
    <ProductGrid
      {...{products, renderCard, bottomInset}}
      viewKey={search.query}
      empty={
        <NoMatch
          search={search}
          actionTitle={t('catalogue.showAll')}
          onAction={onClear}
        />
      }
    />
  );
});

/** A searchable grid to choose from: the whole catalogue, or the products that `offers` accepts. */
export function ProductPicker({catalogue, ...choices}) {
  const [typed, setTyped] = useState('');
  const search = useProductSearch(catalogue, typed);
  const clear = useCallback(() => setTyped(''), []);
  return (
    <View style={styles.picker}>
      <SearchField value={typed} onChangeText={setTyped} style={styles.field} />
      <Choices
        search={search}
        notesById={catalogue.notesById}
        onClear={clear}
        {...choices}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {flex: 1},
  field: {marginHorizontal: space.gutter, marginVertical: space.md},
});
