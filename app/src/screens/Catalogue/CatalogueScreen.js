import {useDeferredValue, useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {Loaded} from '../../components/Loaded';
import {CardsSkeleton} from '../../components/ProductGrid';
import {SearchField} from '../../components/SearchField';
import {useLocale} from '../../i18n/useLocale';
import {useCatalogue, useCatalogueRead} from '../../queries/catalogue';
import {useProductSearch} from '../../search/useProductSearch';
import {space} from '../../theme';
import {FilterChips} from './FilterChips';
import {Results} from './Results';
import {useBrowsing} from './useBrowsing';

export function CatalogueScreen({navigation, route: {params}}) {
  const {t} = useLocale();
  const read = useCatalogueRead();
  const catalogue = useCatalogue();
  const [{typed, noteId, filters, sort}, change] = useBrowsing(params);
  const search = useProductSearch(catalogue, typed);
  const note = catalogue.notesById.get(noteId);
  // A chip answers its tap at once, and the grid follows.
  const gridFilters = useDeferredValue(filters);
  const field = useRef(null);

  // A link's wishes are taken once, so that the same link works again later.
  useEffect(() => {
    if (params?.focusSearch) {
      field.current.focus();
    }
    if (Object.keys(params ?? {}).length > 0) {
      navigation.replaceParams({});
    }
  }, [navigation, params]);

  return (
    <View style={styles.screen}>
      <SearchField
        ref={field}
        value={typed}
        onChangeText={text => change({typed: text})}
        style={styles.field}
      />
      <FilterChips {...{note, filters, change}} />
      <Loaded read={read} skeleton={<CardsSkeleton />}>
        {({products}) =>
          products.length > 0 ? (
            <Results filters={gridFilters} {...{search, note, sort, change}} />
          ) : (
            <EmptyState
              icon="spray"
              title={t('catalogue.emptyShop')}
              text={t('catalogue.emptyShopText')}
              actionTitle={t('common.screen.CreateScent')}
              onAction={() => navigation.navigate('CreateScent')}
            />
          )
        }
      </Loaded>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  field: {marginHorizontal: space.gutter, marginTop: space.xs},
});
