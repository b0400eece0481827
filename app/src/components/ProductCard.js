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

function Tick({chosen}) {
  return (
    <View style={[styles.tickFrame, chosen && styles.chosenFrame]}>
      <View style={[styles.tick, chosen && styles.chosenTick]}>
        <Icon
          name={chosen ? 'check' : 'plus'}
          size={18}
          color={chosen ? 'onDark' : 'ink'}
        />
      </View>
    </View>
  );
}

/** Drawn over the card, whose name says the rating in words. */
function Rating({rating, photoSize}) {
  return (
    <View aria-hidden style={[styles.overPhoto, {height: photoSize}]}>
      <View style={styles.rating}>
        <Text variant="caption" weight="medium">
          {rating}
        </Text>
        <Icon name="star" size={12} color="tealMid" />
      </View>
    </View>
  );
}

/**
 * `eyebrow`, `detail` and `price` replace the family, the leading notes and the lowest price.
 * `corner` is a control of its own over the photo. `onPress` is given the product.
 * With `chosen` (true or false) the card is a checkbox, or a radio by `role`.
 */
export const ProductCard = memo(function ProductCard({
  product,
  notesById,
  width,
  eyebrow,
  detail,
  price,
  corner,
  chosen,
  role = chosen === undefined ? 'button' : 'checkbox',
  onPress,
  ...control
}) {
  const {t, nameOf, money} = useLocale();
  const comma = t('common.list.comma');
  const pricesEGP = product.sizes.map(size => size.priceEGP);
  const lowestPrice = money(Math.min(...pricesEGP));
  const rating = product.ratingCount > 0 ? product.ratingAvg.toFixed(1) : null;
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
      (pricesEGP.length > 1
        ? t('common.fromPrice', {price: lowestPrice})
        : lowestPrice),
    rating: rating && t('common.rated', {rating}),
  };
  return (
    <View style={{width}}>
      <Touchable
        role={role}
        aria-checked={chosen}
        label={Object.values(lines).filter(Boolean).join(comma)}
        onPress={() => onPress(product)}
        style={styles.card}
        {...control}>
        <View style={styles.picture}>
          <Photo
            photoKey={product.photoKeys[0]}
            style={[styles.photo, {height: width}]}
          />
          {chosen === undefined ? null : <Tick chosen={chosen} />}
        </View>
        <View style={styles.names}>
          <Text variant="label" weight="bold" numberOfLines={2} ownWords>
            {lines.name}
          </Text>
          <Text variant="eyebrow" color="burgundy" numberOfLines={2}>
            {lines.eyebrow}
          </Text>
        </View>
        <Text variant="caption" color="muted" numberOfLines={detail ? 4 : 2}>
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
      {rating ? <Rating rating={rating} photoSize={width} /> : null}
      {corner ? <View style={styles.corner}>{corner}</View> : null}
    </View>
  );
});

const styles = StyleSheet.create({
  card: {flexGrow: 1, gap: 2},
  picture: {marginBottom: 6},
  photo: {borderRadius: radii.control},
  // The name is read first, though it is drawn under its eyebrow.
  names: {flexDirection: 'column-reverse', gap: 2},
  overPhoto: {
    position: 'absolute',
    top: 0,
    end: 0,
    justifyContent: 'flex-end',
    padding: space.sm,
    pointerEvents: 'none',
  },
  rating: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.round,
    backgroundColor: colors.page,
  },
  tickFrame: {
    ...StyleSheet.absoluteFill,
    alignItems: 'flex-end',
    padding: 5,
    borderWidth: 2,
    borderColor: colors.clear,
    borderRadius: radii.control,
  },
  chosenFrame: {borderColor: colors.teal},
  tick: {padding: 6, borderRadius: radii.round, backgroundColor: colors.page},
  chosenTick: {backgroundColor: colors.teal},
  hours: {
    marginTop: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  corner: {position: 'absolute', top: 0, end: 0},
});
