import {nearestProducts} from '@fragrance-shop/rules';
import {useNavigation} from '@react-navigation/native';
import {memo, useMemo} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {ProductCard} from '../../components/ProductCard';
import {useAppWidth} from '../../components/useAppWidth';
import {useScentSentences} from '../../i18n/scentSentences';
import {useLocale} from '../../i18n/useLocale';
import {useCatalogue} from '../../queries/catalogue';
import {space} from '../../theme';
import {PageSection} from './PageSection';

const MOST_MATCHES = 4;

export const SmellsLike = memo(function SmellsLike({product, layers}) {
  const {t} = useLocale();
  const {similarity} = useScentSentences();
  const navigation = useNavigation();
  const {products, notesById} = useCatalogue();
  const matches = useMemo(
    () =>
      nearestProducts(layers, products, notesById, {
        excludeId: product.id,
        limit: MOST_MATCHES,
      }),
    [layers, products, notesById, product.id],
  );
  // With more than two, a third card peeps in to show that the row scrolls.
  const across = matches.length > 2 ? 2.2 : 2;
  const width = (useAppWidth() - 2 * space.gutter - space.md) / across;
  return matches.length > 0 ? (
    <PageSection title={t('product.smellsLike')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.rail}
        contentContainerStyle={styles.cards}>
        {matches.map(match => (
          <ProductCard
            key={match.product.id}
            product={match.product}
            width={width}
            detail={similarity(match.reason)}
            onPress={({id}) => navigation.push('Product', {id})}
          />
        ))}
      </ScrollView>
    </PageSection>
  ) : null;
});

const styles = StyleSheet.create({
  rail: {marginHorizontal: -space.gutter},
  cards: {gap: space.md, paddingHorizontal: space.gutter},
});
