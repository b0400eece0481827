import {StyleSheet, View} from 'react-native';
import {choiceStyles} from '../../components/choiceStyles';
import {Icon} from '../../components/Icon';
import {Photo} from '../../components/Photo';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useLocale} from '../../i18n/useLocale';
import {colors, radii, space} from '../../theme';

/** One of the two fragrances, or the invitation to choose it. */
export function MixSlot({title, product, isRefused, onPress}) {
  const {t, nameOf} = useLocale();
  const name = product ? nameOf(product) : t('common.choose');
  return (
    <Touchable
      label={`${title}: ${name}`}
      onPress={onPress}
      style={[choiceStyles.frame, styles.slot, isRefused && styles.refused]}>
      {product ? (
        <Photo photoKey={product.photoKeys[0]} style={styles.picture} />
      ) : (
        <View style={[styles.picture, styles.vacant]}>
          <Icon name="plus" color="teal" />
        </View>
      )}
      <View style={styles.words}>
        <Text variant="caption" color="muted">
          {title}
        </Text>
        <Text
          variant="heading"
          color={product ? 'ink' : 'teal'}
          numberOfLines={2}
          ownWords>
          {name}
        </Text>
      </View>
      <Icon name="chevron-forward" color="fieldBorder" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  slot: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
  },
  refused: {borderColor: colors.burgundy},
  picture: {width: 52, height: 52, borderRadius: radii.pill},
  vacant: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tealPanel,
  },
  words: {flex: 1},
});
