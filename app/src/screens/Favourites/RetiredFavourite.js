import {StyleSheet, View} from 'react-native';
import {Photo} from '../../components/Photo';
import {Card} from '../../components/Section';
import {Text} from '../../components/Text';
import {useLocale} from '../../i18n/useLocale';
import {getProduct} from '../../queries/catalogue';
import {useRead} from '../../queries/useRead';
import {radii, space} from '../../theme';
import {RemoveButton} from './RemoveButton';

/** A favourite that has left the catalogue. It is kept, since staff may switch it back on. */
export function RetiredFavourite({id}) {
  const {t, nameOf} = useLocale();
  const {data: product} = useRead(getProduct, id);
  const name = product ? nameOf(product) : t('favourites.unknown');
  return (
    <Card style={styles.row}>
      <Photo photoKey={product?.photoKeys[0]} style={styles.photo} />
      <View style={styles.words}>
        <Text variant="label" weight="bold" numberOfLines={2} ownWords>
          {name}
        </Text>
        {/* It may only be newer than this phone's catalogue. */}
        {product?.active ? null : (
          <Text variant="small" color="burgundy">
            {t('favourites.retired')}
          </Text>
        )}
      </View>
      <RemoveButton id={id} name={name} style={styles.remove} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  photo: {width: 48, height: 48, borderRadius: radii.pill, opacity: 0.6},
  words: {flex: 1},
  remove: {alignSelf: 'center'},
});
