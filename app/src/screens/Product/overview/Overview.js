import {leadingAccords} from '@fragrance-shop/rules';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {AccordMark} from '../../../components/notes/AccordMark';
import {Notice} from '../../../components/Notice';
import {Text} from '../../../components/Text';
import {useScentSentences} from '../../../i18n/scentSentences';
import {useLocale} from '../../../i18n/useLocale';
import {space} from '../../../theme';
import {Longevity} from './Longevity';
import {RatingLink} from './RatingLink';
import {Sizes} from './Sizes';

const LONG_NAME_LENGTH = 40;

function Accords({layers}) {
  const {t, list} = useLocale();
  const accords = leadingAccords(layers);
  const nameOf = accord => t(`common.accord.${accord}`);
  return (
    <View
      accessible
      role="img"
      aria-label={t('product.accords', {accords: list(accords.map(nameOf))})}
      style={styles.accords}>
      {accords.map(accord => (
        <View key={accord} style={styles.accord}>
          <AccordMark accord={accord} size={24} />
          <Text variant="label">{nameOf(accord)}</Text>
        </View>
      ))}
    </View>
  );
}

/** Will I like it, and will it last? */
export const Overview = memo(function Overview({
  product,
  layers,
  size,
  onChooseMl,
  onOpenReviews,
}) {
  const {t, nameOf} = useLocale();
  const {summary} = useScentSentences();
  const name = nameOf(product);
  return (
    <View style={styles.overview}>
      <View style={styles.identity}>
        <Text variant="eyebrow" color="burgundy">
          {t('product.kind', {
            family: t(`common.family.${product.family}`),
            concentration: t(`common.concentration.${product.concentration}`),
          })}
        </Text>
        <View style={styles.nameRow}>
          <Text
            role="heading"
            variant={name.length > LONG_NAME_LENGTH ? 'title' : 'display'}
            ownWords
            style={styles.name}>
            {name}
          </Text>
          <RatingLink product={product} onPress={onOpenReviews} />
        </View>
      </View>
      <Text color="secondary">{summary(layers)}</Text>
      <Accords layers={layers} />
      <Longevity hours={product.longevityHours} />
      {product.active ? (
        <Sizes product={product} size={size} onChooseMl={onChooseMl} />
      ) : (
        <Notice tone="warning" text={t('product.retiredText')} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  overview: {gap: space.sm, padding: space.gutter, paddingTop: space.md},
  identity: {gap: 2},
  nameRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    rowGap: space.xs,
  },
  name: {maxWidth: '100%'},
  accords: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.gutter,
    rowGap: space.xs,
    marginBottom: 2,
  },
  accord: {flexDirection: 'row', alignItems: 'center', gap: 6},
});
