import {StyleSheet, View} from 'react-native';
import {useLocale} from '../i18n/useLocale';
import {space} from '../theme';
import {choiceStyles} from './choiceStyles';
import {Text} from './Text';
import {Touchable} from './Touchable';

export function SizeTiles({sizes, selectedMl, onSelect}) {
  const {t, money} = useLocale();
  return (
    <View role="radiogroup" aria-label={t('common.size')} style={styles.row}>
      {sizes.map(({ml, priceEGP}) => {
        const chosen = ml === selectedMl;
        const size = t('common.ml', {ml});
        const price = money(priceEGP);
        return (
          <Touchable
            key={ml}
            role="radio"
            aria-checked={chosen}
            label={t('common.sizeAndPrice', {size, price})}
            onPress={() => onSelect(ml)}
            style={[
              choiceStyles.frame,
              styles.tile,
              chosen && choiceStyles.chosen,
            ]}>
            <Text variant="small" color={chosen ? 'teal' : 'muted'}>
              {size}
            </Text>
            <Text variant="label" weight="bold">
              {price}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: space.sm,
  },
});
