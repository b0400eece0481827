import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useLocale} from '../../../i18n/useLocale';
import {colors, radii, space} from '../../../theme';

export function RatingLink({product: {ratingAvg, ratingCount}, onPress}) {
  const {t} = useLocale();
  if (ratingCount === 0) {
    return (
      <Text variant="small" color="muted">
        {t('reviews.none')}
      </Text>
    );
  }
  const rating = ratingAvg.toFixed(1);
  const reviews = t('reviews.count', {count: ratingCount});
  return (
    <Touchable
      label={t('reviews.ratingAndCount', {rating, reviews})}
      onPress={onPress}
      style={styles.link}>
      <View style={styles.pill}>
        <Icon name="star" size={14} color="onDark" />
        <Text variant="small" weight="medium" color="onDark">
          {rating}
        </Text>
      </View>
      <Text variant="small" color="muted" style={styles.count}>
        {reviews}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The target overhangs its line, so that it costs the first screen no height.
  link: {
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
