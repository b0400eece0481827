import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {toggled} from '../../components/form/ChipsField';
import {Row} from '../../components/Row';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useLocale} from '../../i18n/useLocale';
import {
  applyFilters,
  countsFor,
  FILTER_GROUPS,
  NO_FILTERS,
  PRICE_BANDS,
} from '../../search/filters';
import {colors, radii, space} from '../../theme';

// The longest group's height, so that the sheet holds still between groups.
const BODY_HEIGHT = 4 * 54;

function priceTitle({fromEGP, belowEGP}, {t, money, number}) {
  if (fromEGP === 0) {
    return t('catalogue.priceUnder', {price: money(belowEGP)});
  }
  return belowEGP === Infinity
    ? t('catalogue.priceFrom', {price: money(fromEGP)})
    : t('catalogue.priceBetween', {
        from: number(fromEGP),
        to: money(belowEGP - 1),
      });
}

const WORDS_BY_GROUP = {
  family: (family, {t}) => ({title: t(`common.family.${family}`)}),
  price: (band, locale) => ({title: priceTitle(PRICE_BANDS[band], locale)}),
  longevity: (band, {t}) => ({
    title: t(`common.band.${band}`),
    subtitle: t(`catalogue.hours.${band}`),
  }),
};

function GroupTab({group, isOpen, chosenCount, onPress}) {
  const {t} = useLocale();
  const title = t(`catalogue.groups.${group}`);
  return (
    <Touchable
      role="tab"
      aria-selected={isOpen}
      label={title}
      onPress={onPress}
      style={[styles.tab, isOpen && styles.openTab]}>
      <Text
        variant="label"
        color={isOpen ? 'teal' : 'secondary'}
        style={styles.tabTitle}>
        {title}
      </Text>
      {chosenCount > 0 ? (
        <Text variant="caption" weight="bold" color="teal">
          {chosenCount}
        </Text>
      ) : null}
    </Touchable>
  );
}

/** Ticks are a draft until applied; every count follows them as they change. */
export function FilterSheet({products, filters, onApply, onClose}) {
  const locale = useLocale();
  const {t, number} = locale;
  const [draft, setDraft] = useState(filters);
  const [group, setGroup] = useState('family');
  const counts = countsFor(group, products, draft);
  const count = applyFilters(products, draft).length;
  return (
    <Sheet
      visible
      title={t('catalogue.filter')}
      onClose={onClose}
      footer={
        <View style={styles.actions}>
          <Button
            kind="outline"
            title={t('common.clear')}
            onPress={() => setDraft(NO_FILTERS)}
            style={styles.clear}
          />
          <Button
            title={t('catalogue.show', {count})}
            onPress={() => onApply(draft)}
            style={styles.fill}
          />
        </View>
      }>
      <View style={styles.body}>
        <View role="tablist" style={styles.tabs}>
          {Object.keys(FILTER_GROUPS).map(each => (
            <GroupTab
              key={each}
              group={each}
              isOpen={each === group}
              chosenCount={draft[each].length}
              onPress={() => setGroup(each)}
            />
          ))}
        </View>
        <View style={styles.fill}>
          {FILTER_GROUPS[group].values.map(value => (
            <Row
              key={value}
              role="checkbox"
              checked={draft[group].includes(value)}
              color={counts[value] > 0 ? 'ink' : 'hint'}
              detail={number(counts[value])}
              onPress={() =>
                setDraft({...draft, [group]: toggled(draft[group], value)})
              }
              {...WORDS_BY_GROUP[group](value, locale)}
            />
          ))}
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  body: {minHeight: BODY_HEIGHT, flexDirection: 'row', gap: space.md},
  tabs: {
    width: '32%',
    marginStart: -space.gutter,
    borderTopEndRadius: radii.control,
    borderBottomEndRadius: radii.control,
    overflow: 'hidden',
    backgroundColor: colors.divider,
  },
  tab: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingStart: space.gutter,
    paddingEnd: space.sm,
  },
  openTab: {backgroundColor: colors.tealPanel},
  tabTitle: {flex: 1},
  actions: {flexDirection: 'row', gap: space.sm},
  clear: {minWidth: 88},
  fill: {flex: 1},
});
