import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {useLocale} from '../../i18n/useLocale';
import {
  favouriteAdded,
  favouriteRemoved,
  selectFavouriteIds,
} from '../../store/favourites';
import {colors, radii} from '../../theme';

/** The heart on a white disc that sits over a photo; `small` suits a card. */
export function FavouriteButton({product, small, style}) {
  const {t, nameOf} = useLocale();
  const dispatch = useDispatch();
  const saved = useSelector(state =>
    selectFavouriteIds(state).includes(product.id),
  );
  return (
    <Touchable
      role="checkbox"
      aria-checked={saved}
      label={t('common.favourite', {name: nameOf(product)})}
      onPress={() =>
        dispatch(
          saved ? favouriteRemoved(product.id) : favouriteAdded(product.id),
        )
      }
      style={[styles.target, style]}>
      <View style={[styles.disc, small && styles.smallDisc]}>
        <Icon
          name={saved ? 'heart' : 'heart-outline'}
          size={small ? 18 : 24}
          color={saved ? 'burgundy' : 'ink'}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {alignItems: 'center', justifyContent: 'center'},
  disc: {padding: 10, borderRadius: radii.round, backgroundColor: colors.page},
  smallDisc: {padding: 6},
});
