import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {useLocale} from '../../../i18n/useLocale';
import {colors, radii, space} from '../../../theme';
import {Stars} from './Stars';

function SpreadRow({stars, count, total}) {
  const {t, number} = useLocale();
  const label = t('reviews.spread', {
    stars: t('reviews.stars', {count: stars}),
    reviews: t('reviews.count', {count}),
  });
  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      <Text variant="caption" color="muted" center style={styles.digit}>
        {stars}
      </Text>
      <Icon name="star" size={12} color="hint" />
      <View style={styles.track}>
        <View style={[styles.fill, {width: `${(100 * count) / total}%`}]} />
      </View>
      <Text variant="caption" color="muted" style={styles.count}>
        {number(count)}
      </Text>
    </View>
  );
}

export function RatingSummary({summary: {ratingAvg, ratingCount, starCounts}}) {
  const {t} = useLocale();
  const rating = ratingAvg.toFixed(1);
  return (
    <View style={styles.summary}>
      <View style={styles.average}>
        <Text variant="display">{rating}</Text>
        <Stars rating={rating} size={20} />
        <Text variant="small" color="muted">
          {t('reviews.count', {count: ratingCount})}
        </Text>
      </View>
      <View style={styles.spread}>
        {[5, 4, 3, 2, 1].map(stars => (
          <SpreadRow
            key={stars}
            stars={stars}
            count={starCounts[stars - 1]}
            total={ratingCount}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', alignItems: 'center', gap: space.lg},
  average: {alignItems: 'center', gap: 2},
  spread: {flex: 1, gap: 2},
  row: {flexDirection: 'row', alignItems: 'center', gap: 2},
  digit: {minWidth: 10},
  count: {minWidth: 22},
  track: {
    flex: 1,
    height: 6,
    marginHorizontal: 6,
    borderRadius: radii.round,
    backgroundColor: colors.divider,
  },
  fill: {height: 6, borderRadius: radii.round, backgroundColor: colors.tealMid},
});
