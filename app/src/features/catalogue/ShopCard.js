import {memo} from 'react';
import {ProductCard} from '../../components/ProductCard';
import {appNavigator} from '../../services/navigator';
import {FavouriteButton} from '../favourites/FavouriteButton';

const openProduct = ({id}) => appNavigator.navigate('Product', {id});

/** A card on a tab screen: it opens the product and, unless given a `corner`, carries its heart. */
export const ShopCard = memo(function ShopCard(props) {
  return (
    <ProductCard
      corner={<FavouriteButton small product={props.product} />}
      onPress={openProduct}
      {...props}
    />
  );
});
