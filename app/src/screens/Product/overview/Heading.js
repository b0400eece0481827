import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useLocale} from '../../../i18n/useLocale';
import {colors, radii, space} from '../../../theme';

const LONG_NAME = 36;

function RatingLink({product: {ratingAvg, ratingCount}, onPress}) {
  const {t} = useLocale();
  const rating = ratingAvg.toFixed(1);
  const count = t('reviews.count', {count: ratingCount});
  return (
    <Touchable
      label={[t('common.rated', {rating}), count].join(t('common.list.comma'))}
      onPress={onPress}
      style={styles.rating}>
      <View style={styles.pill}>
        <Icon name="star" size={14} color="onDark" />
        <Text variant="small" weight="medium" color="onDark">
          {rating}
        </Text>
      </View>
      <Text variant="small" color="muted" style={styles.count}>
        {count}
      </Text>
    </Touchable>
  );
}

export function Heading({product, onReviews}) {
  const {t, nameOf} = useLocale();
  const name = nameOf(product);
  return (
    <View>
      <Text variant="eyebrow" color="burgundy">
        {t('product.kind', {
          family: t(`common.family.${product.family}`),
          concentration: t(`common.concentration.${product.concentration}`),
        })}
      </Text>
      <View style={styles.line}>
        <Text
          role="heading"
          variant={name.length > LONG_NAME ? 'title' : 'display'}
          ownWords
          style={styles.name}>
          {name}
        </Text>
        {product.ratingCount > 0 ? (
          <RatingLink product={product} onPress={onReviews} />
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    rowGap: 6,
  },
  name: {maxWidth: '100%'},
  // The target keeps its 44 points without adding to the line's height.
  rating: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginVertical: -space.sm,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.teal,
  },
  count: {textDecorationLine: 'underline'},
});
