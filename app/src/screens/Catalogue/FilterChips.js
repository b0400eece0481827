import {FAMILIES} from '@fragrance-shop/rules';
import {memo} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Chip} from '../../components/Chip';
import {toggled} from '../../components/form/ChipsField';
import {NoteMark} from '../../components/notes/NoteMark';
import {useLocale} from '../../i18n/useLocale';
import {space} from '../../theme';

export const FilterChips = memo(function FilterChips({note, filters, change}) {
  const {t, nameOf} = useLocale();
  const choose = family => change({filters: {...filters, family}});
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}>
      {note ? (
        <Chip
          selected
          role="button"
          title={nameOf(note)}
          label={t('catalogue.removeNote', {note: nameOf(note)})}
          leading={<NoteMark note={note} size={24} />}
          trailingIcon="close"
          onPress={() => change({noteId: null})}
        />
      ) : null}
      <Chip
        title={t('catalogue.allFamilies')}
        selected={filters.family.length === 0}
        onPress={() => choose([])}
      />
      {FAMILIES.map(family => (
        <Chip
          key={family}
          title={t(`common.family.${family}`)}
          selected={filters.family.includes(family)}
          onPress={() => choose(toggled(filters.family, family))}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  strip: {flexGrow: 0, flexShrink: 0},
  chips: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
  },
});
