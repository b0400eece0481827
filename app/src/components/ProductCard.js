import {leadingNotes, productLayers} from '@fragrance-shop/rules';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocale} from '../i18n/useLocale';
import {colors, radii, space} from '../theme';
import {Icon} from './Icon';
import {Photo} from './Photo';
import {Text} from './Text';
import {Touchable} from './Touchable';

const NOTES_NAMED = 3;

/**
 * `eyebrow`, `detail` and `price` replace the family, the leading notes and the lowest price.
 * `corner` is a control of its own over the photo. `onPress` is given the product.
 */
export const ProductCard = memo(function ProductCard({
  product,
  notesById,
  width,
  eyebrow,
  detail,
  price,
  corner,
  onPress,
  ...control
}) {
  const {t, nameOf, money} = useLocale();
  const comma = t('common.list.comma');
  const lines = {
    name: nameOf(product),
    eyebrow: eyebrow ?? t(`common.family.${product.family}`),
    detail:
      detail ??
      leadingNotes(productLayers(product, notesById), NOTES_NAMED)
        .map(nameOf)
        .join(comma),
    hours: t('common.aboutHours', {count: product.longevityHours}),
    price:
      price ??
      t('common.fromPrice', {
        price: money(Math.min(...product.sizes.map(size => size.priceEGP))),
      }),
  };
  return (
    <View style={{width}}>
      <Touchable
        label={Object.values(lines).filter(Boolean).join(comma)}
        onPress={() => onPress(product)}
        style={styles.card}
        {...control}>
        <View style={styles.picture}>
          <Photo
            photoKey={product.photoKeys[0]}
            style={[styles.photo, {height: width}]}
          />
          {product.ratingCount > 0 ? (
            <View style={styles.rating}>
              <Text variant="caption" weight="medium">
                {product.ratingAvg.toFixed(1)}
              </Text>
              <Icon name="star" size={12} color="tealMid" />
            </View>
          ) : null}
        </View>
        <Text variant="eyebrow" color="burgundy" numberOfLines={2}>
          {lines.eyebrow}
        </Text>
        <Text variant="label" weight="bold" numberOfLines={2} ownWords>
          {lines.name}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={2}>
          {lines.detail}
        </Text>
        <View style={styles.hours}>
          <Icon name="clock-outline" size={14} color="muted" />
          <Text variant="caption" color="muted">
            {lines.hours}
          </Text>
        </View>
        <Text variant="large" weight="medium">
          {lines.price}
        </Text>
      </Touchable>
      {corner ? <View style={styles.corner}>{corner}</View> : null}
    </View>
  );
});

const styles = StyleSheet.create({
  card: {flexGrow: 1, gap: 2},
  picture: {marginBottom: 6},
  photo: {borderRadius: radii.control},
  rating: {
    position: 'absolute',
    bottom: space.sm,
    end: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.round,
    backgroundColor: colors.page,
  },
  hours: {
    marginTop: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  corner: {position: 'absolute', top: 0, end: 0},
});
