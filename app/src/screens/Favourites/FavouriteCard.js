import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {ShopCard} from '../../features/catalogue/ShopCard';
import {useLocale} from '../../i18n/useLocale';
import {space} from '../../theme';
import {RemoveButton} from './RemoveButton';

export const FavouriteCard = memo(function FavouriteCard({product, ...card}) {
  const {nameOf} = useLocale();
  return (
    <View style={[styles.cell, {width: card.width}]}>
      <View style={styles.card}>
        <ShopCard product={product} corner={null} {...card} />
      </View>
      <RemoveButton id={product.id} name={nameOf(product)} />
    </View>
  );
});

const styles = StyleSheet.create({
  cell: {marginBottom: -space.md},
  card: {flexGrow: 1, flexDirection: 'row'},
});
