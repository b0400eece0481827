import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/Button';
import {FieldFrame} from '../../components/form/FieldFrame';
import {useLocale} from '../../i18n/useLocale';

const STARS = [1, 2, 3, 4, 5];

export function RatingField({value, onChange, label, error}) {
  const {t} = useLocale();
  return (
    <FieldFrame label={label} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.stars}>
        {STARS.map(count => (
          <IconButton
            key={count}
            role="radio"
            aria-checked={count === value}
            label={t('reviews.stars', {count})}
            icon={count <= value ? 'star' : 'star-outline'}
            color={count <= value ? 'tealMid' : 'fieldBorder'}
            size={36}
            onPress={() => onChange(count)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({stars: {flexDirection: 'row', gap: 4}});
