import {leadingAccords, pointsEarned} from '@fragrance-shop/rules';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {AccordMark} from '../../../components/notes/AccordMark';
import {SizeTiles} from '../../../components/SizeTiles';
import {Text} from '../../../components/Text';
import {FavouriteButton} from '../../../features/favourites/FavouriteButton';
import {useScentSentences} from '../../../i18n/scentSentences';
import {useLocale} from '../../../i18n/useLocale';
import {space} from '../../../theme';
import {Heading} from './Heading';
import {Longevity} from './Longevity';
import {PhotoCarousel} from './PhotoCarousel';

function Accords({layers}) {
  const {t, list} = useLocale();
  const accords = leadingAccords(layers);
  const nameOfAccord = accord => t(`common.accord.${accord}`);
  return (
    <View
      accessible
      role="group"
      aria-label={t('product.accords', {
        accords: list(accords.map(nameOfAccord)),
      })}
      style={styles.accords}>
      {accords.map(accord => (
        <View key={accord} style={styles.accord}>
          <AccordMark accord={accord} size={24} />
          <Text>{nameOfAccord(accord)}</Text>
        </View>
      ))}
    </View>
  );
}

function SizeValue({size: {ml, priceEGP}}) {
  const {t, money} = useLocale();
  const points = pointsEarned(priceEGP);
  const perMl = money(Math.round((priceEGP / ml) * 10) / 10);
  return (
    <Text variant="small" color="muted" aria-live="polite">
      {t(points > 0 ? 'product.valueAndPoints' : 'product.value', {
        perMl,
        count: points,
      })}
    </Text>
  );
}

/** The first screen: will I like it, will it last, and what does it cost? */
export const Overview = memo(function Overview({
  product,
  layers,
  size,
  onSize,
  onReviews,
}) {
  const {summary} = useScentSentences();
  return (
    <View>
      <PhotoCarousel product={product} />
      <FavouriteButton product={product} style={styles.favourite} />
      <View style={styles.facts}>
        <Heading product={product} onReviews={onReviews} />
        <Text color="secondary">{summary(layers)}</Text>
        <Accords layers={layers} />
        <Longevity hours={product.longevityHours} />
        {product.active ? (
          <>
            <SizeTiles
              sizes={product.sizes}
              selectedMl={size.ml}
              onSelect={onSize}
            />
            <SizeValue size={size} />
          </>
        ) : null}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  favourite: {position: 'absolute', top: space.md, end: space.md},
  facts: {gap: 10, padding: space.gutter, paddingTop: space.md},
  accords: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.gutter,
    rowGap: space.xs,
  },
  accord: {flexDirection: 'row', alignItems: 'center', gap: 6},
});
