import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/Button';
import {FieldFrame} from '../../components/form/FieldFrame';
import {useLocale} from '../../i18n/useLocale';

export function StarsField({label, value, onChange, error}) {
  const {t} = useLocale();
  return (
    <FieldFrame label={label} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {[1, 2, 3, 4, 5].map(count => (
          <IconButton
            key={count}
            role="radio"
            aria-checked={count === value}
            label={t('reviews.stars', {count})}
            icon={count <= value ? 'star' : 'star-outline'}
            size={36}
            color="tealMid"
            onPress={() => onChange(count)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({row: {flexDirection: 'row'}});
