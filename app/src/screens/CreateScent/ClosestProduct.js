import {nearestProducts} from '@fragrance-shop/rules';
import {useNavigation} from '@react-navigation/native';
import {memo, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {choiceStyles} from '../../components/choiceStyles';
import {FieldFrame} from '../../components/form/FieldFrame';
import {Icon} from '../../components/Icon';
import {Photo} from '../../components/Photo';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useScentSentences} from '../../i18n/scentSentences';
import {useLocale} from '../../i18n/useLocale';
import {useCatalogue} from '../../queries/catalogue';
import {radii, space} from '../../theme';

/** Nothing, rather than a poor match. */
export const ClosestProduct = memo(function ClosestProduct({layers}) {
  const {t, nameOf} = useLocale();
  const {similarity} = useScentSentences();
  const navigation = useNavigation();
  const {products, notesById} = useCatalogue();
  const [match] = useMemo(
    () => nearestProducts(layers, products, notesById, {limit: 1}),
    [layers, products, notesById],
  );
  if (!match) {
    return null;
  }
  const {product, reason} = match;
  const words = {title: nameOf(product), line: similarity(reason)};
  return (
    <FieldFrame label={t('create.name.closest')}>
      <Touchable
        role="link"
        label={t('create.option', words)}
        onPress={() => navigation.push('Product', {id: product.id})}
        style={[choiceStyles.frame, styles.row]}>
        <Photo photoKey={product.photoKeys[0]} style={styles.photo} />
        <View style={styles.words}>
          <Text variant="label" weight="bold">
            {words.title}
          </Text>
          <Text variant="small" color="muted">
            {words.line}
          </Text>
        </View>
        <Icon name="chevron-forward" color="muted" />
      </Touchable>
    </FieldFrame>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
  },
  photo: {width: 52, height: 52, borderRadius: radii.pill},
  words: {flex: 1},
});
