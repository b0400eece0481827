import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {useLocale} from '../../../i18n/useLocale';

function starIcon(filled) {
  if (filled >= 0.75) {
    return 'star';
  }
  return filled >= 0.25 ? 'star-half-full' : 'star-outline';
}

export function Stars({rating, size}) {
  const {t, isRtl} = useLocale();
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.rated', {rating})}
      style={styles.row}>
      {[0, 1, 2, 3, 4].map(before => (
        <Icon
          key={before}
          name={starIcon(rating - before)}
          size={size}
          color="tealMid"
          style={isRtl ? styles.mirrored : undefined}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  mirrored: {transform: [{scaleX: -1}]},
});
