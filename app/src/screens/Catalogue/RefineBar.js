import {useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {Row} from '../../components/Row';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useLocale} from '../../i18n/useLocale';
import {choiceCount, SORTS} from '../../search/filters';
import {colors, space} from '../../theme';
import {FilterSheet} from './FilterSheet';

function Half({icon, title, choice, isSet, onPress}) {
  return (
    <Touchable
      label={`${title}: ${choice}`}
      onPress={onPress}
      style={styles.half}>
      <Icon name={icon} size={20} color={isSet ? 'teal' : 'ink'} />
      <View style={styles.words}>
        <Text variant="label">{title}</Text>
        <Text
          variant="caption"
          color={isSet ? 'teal' : 'muted'}
          numberOfLines={1}>
          {choice}
        </Text>
      </View>
    </Touchable>
  );
}

/** The fixed bar with its two sheets. `found` is what the search gave, before any filter. */
export function RefineBar({found, filters, sort, isSearching, change}) {
  const {t} = useLocale();
  const [sheet, setSheet] = useState(null);
  const filterCount = choiceCount(filters);
  const sortName = each =>
    t(`catalogue.sorts.${each === 'featured' && isSearching ? 'best' : each}`);
  const open = name => () => {
    Keyboard.dismiss();
    setSheet(name);
  };
  const close = () => setSheet(null);
  const apply = changes => {
    close();
    change(changes);
  };
  return (
    <View style={styles.bar}>
      <Half
        icon="swap-vertical"
        title={t('catalogue.sort')}
        choice={sortName(sort)}
        isSet={sort !== 'featured'}
        onPress={open('sort')}
      />
      <View style={styles.divider} />
      <Half
        icon="tune-variant"
        title={t('catalogue.filter')}
        choice={
          filterCount > 0
            ? t('catalogue.filtersApplied', {count: filterCount})
            : t('catalogue.noFilters')
        }
        isSet={filterCount > 0}
        onPress={open('filter')}
      />
      <Sheet
        visible={sheet === 'sort'}
        title={t('catalogue.sortBy')}
        onClose={close}>
        <View role="radiogroup" aria-label={t('catalogue.sortBy')}>
          {SORTS.map(each => (
            <Row
              key={each}
              role="radio"
              title={sortName(each)}
              checked={each === sort}
              onPress={() => apply({sort: each})}
            />
          ))}
        </View>
      </Sheet>
      {sheet === 'filter' ? (
        <FilterSheet
          products={found}
          filters={filters}
          onApply={chosen => apply({filters: chosen})}
          onClose={close}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.skeleton,
  },
  half: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: 6,
  },
  words: {flexShrink: 1},
  divider: {
    width: 1,
    marginVertical: space.sm,
    backgroundColor: colors.skeleton,
  },
});
