import {ScrollView, StyleSheet, View} from 'react-native';
import {Chip} from '../../components/Chip';
import {useLocale} from '../../i18n/useLocale';
import {space} from '../../theme';

export function StatusFilter({statuses, value, onChange, titleOf}) {
  const {t} = useLocale();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.rail}>
      <View
        role="radiogroup"
        aria-label={t('admin.status')}
        style={styles.chips}>
        {statuses.map(status => (
          <Chip
            key={status}
            role="radio"
            title={titleOf(status)}
            selected={status === value}
            onPress={() => onChange(status)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  rail: {marginHorizontal: -space.gutter, flexGrow: 0},
  chips: {flexDirection: 'row', gap: space.sm, paddingHorizontal: space.gutter},
});
