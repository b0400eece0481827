import {useScrollToTop} from '@react-navigation/native';
import {useMemo, useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {usePullToRefresh} from '../../components/usePullToRefresh';
import {useCatalogue, useCatalogueRead} from '../../queries/catalogue';
import {space} from '../../theme';
import {FamilyShortcuts} from './FamilyShortcuts';
import {FeaturedRail} from './FeaturedRail';
import {Hero} from './Hero';
import {ServiceTiles} from './ServiceTiles';
import {shopWindow} from './shopWindow';
import {SUPPORT_CLEARANCE, SupportButton} from './SupportButton';

export function HomeScreen() {
  const read = useCatalogueRead();
  const refreshControl = usePullToRefresh(read);
  const {products} = useCatalogue();
  const display = useMemo(() => shopWindow(products), [products]);
  const page = useRef(null);
  useScrollToTop(page);
  return (
    <View style={styles.screen}>
      <ScrollView
        ref={page}
        refreshControl={refreshControl}
        contentContainerStyle={styles.page}>
        <Hero />
        <FamilyShortcuts photoKeys={display.familyPhotos} />
        <FeaturedRail read={read} products={display.rail} />
        <ServiceTiles photoKeys={display.servicePhotos} />
      </ScrollView>
      <SupportButton />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  page: {gap: space.xl, paddingBottom: SUPPORT_CLEARANCE},
});
