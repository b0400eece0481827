import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {useLocale} from '../../../i18n/useLocale';

const STARS = [1, 2, 3, 4, 5];

export function Stars({rating, size}) {
  const {t} = useLocale();
  const row = color =>
    STARS.map(star => (
      <Icon key={star} name="star" size={size} color={color} />
    ));
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.rated', {rating: Number(rating.toFixed(1))})}
      style={styles.stars}>
      {row('border')}
      <View style={[styles.filled, {width: rating * size}]}>
        <View style={[styles.stars, {width: STARS.length * size}]}>
          {row('tealMid')}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stars: {flexDirection: 'row', alignSelf: 'flex-start'},
  filled: {position: 'absolute', start: 0, overflow: 'hidden'},
});
