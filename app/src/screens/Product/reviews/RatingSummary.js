import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {useLocale} from '../../../i18n/useLocale';
import {colors, radii, space} from '../../../theme';
import {Stars} from './Stars';

const BEST_FIRST = [5, 4, 3, 2, 1];

function SpreadLine({stars, count, total}) {
  const {t, number} = useLocale();
  return (
    <View
      accessible
      role="img"
      aria-label={t('reviews.spread', {stars, total: count})}
      style={styles.line}>
      <Text variant="caption" color="muted" style={styles.digit}>
        {stars}
      </Text>
      <Icon name="star" size={12} color="fieldBorder" />
      <View style={styles.track}>
        <View style={[styles.share, {width: `${(100 * count) / total}%`}]} />
      </View>
      <Text variant="caption" color="muted" style={styles.count}>
        {number(count)}
      </Text>
    </View>
  );
}

export function RatingSummary({summary: {ratingAvg, ratingCount, starCounts}}) {
  const {t} = useLocale();
  return (
    <View style={styles.summary}>
      <View style={styles.average}>
        <Text variant="display">{ratingAvg.toFixed(1)}</Text>
        <Stars rating={ratingAvg} size={20} />
        <Text variant="small" color="muted">
          {t('reviews.count', {count: ratingCount})}
        </Text>
      </View>
      <View style={styles.spread}>
        {BEST_FIRST.map(stars => (
          <SpreadLine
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
  summary: {flexDirection: 'row', alignItems: 'center', gap: space.xl},
  average: {gap: 2},
  spread: {flex: 1},
  line: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
  digit: {minWidth: 8},
  track: {
    flex: 1,
    height: 6,
    borderRadius: radii.round,
    backgroundColor: colors.divider,
  },
  share: {
    height: 6,
    borderRadius: radii.round,
    backgroundColor: colors.tealMid,
  },
  count: {minWidth: 24},
});
