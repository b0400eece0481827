import {nearestProducts} from '@fragrance-shop/rules';
import {useNavigation} from '@react-navigation/native';
import {memo, useMemo} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {ProductCard} from '../../components/ProductCard';
import {useScentSentences} from '../../i18n/scentSentences';
import {useLocale} from '../../i18n/useLocale';
import {useCatalogue} from '../../queries/catalogue';
import {space} from '../../theme';
import {PageSection} from './PageSection';

const MOST_MATCHES = 5;
const CARD_WIDTH = 160;

export const SimilarScents = memo(function SimilarScents({productId, layers}) {
  const {t} = useLocale();
  const {similarity} = useScentSentences();
  const navigation = useNavigation();
  const {products, notesById} = useCatalogue();
  const matches = useMemo(
    () =>
      nearestProducts(layers, products, notesById, {
        excludeId: productId,
        limit: MOST_MATCHES,
      }),
    [layers, products, notesById, productId],
  );
  if (matches.length === 0) {
    return null;
  }
  return (
    <PageSection title={t('product.similar')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.rail}
        contentContainerStyle={styles.cards}>
        {matches.map(({product, reason}) => (
          <ProductCard
            key={product.id}
            product={product}
            width={CARD_WIDTH}
            detail={similarity(reason)}
            onPress={({id}) => navigation.push('Product', {id})}
          />
        ))}
      </ScrollView>
    </PageSection>
  );
});

const styles = StyleSheet.create({
  rail: {marginHorizontal: -space.gutter},
  cards: {gap: space.md, paddingHorizontal: space.gutter},
});
