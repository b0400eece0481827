import {ScrollView, StyleSheet, View} from 'react-native';
import {LinkButton} from '../../components/Button';
import {Loaded} from '../../components/Loaded';
import {Notice} from '../../components/Notice';
import {CardsSkeleton} from '../../components/ProductGrid';
import {Section} from '../../components/Section';
import {useAppWidth} from '../../components/useAppWidth';
import {ShopCard} from '../../features/catalogue/ShopCard';
import {useLocale} from '../../i18n/useLocale';
import {openTab} from '../../services/navigator';
import {space} from '../../theme';

// Part of a third card shows, which says that the rail scrolls.
const CARD_SHARE = 0.41;

function Rail({products, notesById}) {
  const {t} = useLocale();
  const width = Math.round(useAppWidth() * CARD_SHARE);
  return (
    <Section
      title={t(products[0].featured ? 'home.featured' : 'home.onShelves')}
      action={
        <LinkButton
          title={t('home.seeAll')}
          onPress={() => openTab('Catalogue', {q: ''})}
        />
      }
      style={styles.section}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.rail}
        contentContainerStyle={styles.cards}>
        {products.map(product => (
          <ShopCard key={product.id} {...{product, notesById, width}} />
        ))}
      </ScrollView>
    </Section>
  );
}

/** The only part of Home that needs the catalogue, so its wait and its failure show here. */
export function FeaturedRail({read, products}) {
  const {t} = useLocale();
  return (
    <Loaded read={read} skeleton={<CardsSkeleton rows={1} />}>
      {({notesById}) =>
        products.length > 0 ? (
          <Rail products={products} notesById={notesById} />
        ) : (
          <View style={styles.section}>
            <Notice icon="spray" text={t('catalogue.emptyShopText')} />
          </View>
        )
      }
    </Loaded>
  );
}

const styles = StyleSheet.create({
  section: {gap: space.xs, paddingHorizontal: space.gutter},
  rail: {marginHorizontal: -space.gutter},
  cards: {gap: space.md, paddingHorizontal: space.gutter},
});
