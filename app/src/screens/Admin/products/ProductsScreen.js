import {searchKey} from '@fragrance-shop/rules';
import {StyleSheet} from 'react-native';
import {Photo} from '../../../components/Photo';
import {Row} from '../../../components/Row';
import {useLocale} from '../../../i18n/useLocale';
import {getAllProducts} from '../../../queries/admin';
import {useRead} from '../../../queries/useRead';
import {radii} from '../../../theme';
import {SearchableList} from '../editing/SearchableList';

function findByName(products, typed) {
  const wanted = searchKey(typed);
  return wanted
    ? products.filter(({name, nameAr}) =>
        searchKey(`${name} ${nameAr ?? ''}`).includes(wanted),
      )
    : products;
}

export function ProductsScreen({navigation}) {
  const {t, nameOf} = useLocale();
  return (
    <SearchableList
      subject="products"
      read={useRead(getAllProducts)}
      find={findByName}
      onAdd={() => navigation.navigate('AdminProduct')}
      renderItem={product => (
        <Row
          leading={
            <Photo photoKey={product.photoKeys[0]} style={styles.photo} />
          }
          title={nameOf(product)}
          subtitle={t(`common.family.${product.family}`)}
          detail={product.active ? undefined : t('admin.products.retired')}
          onPress={() => navigation.navigate('AdminProduct', {id: product.id})}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  photo: {width: 48, height: 48, borderRadius: radii.control},
});
