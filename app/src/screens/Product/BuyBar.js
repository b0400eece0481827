import {Button} from '../../components/Button';
import {ActionBar} from '../../components/Screen';
import {useAddToCart} from '../../features/cart/useAddToCart';
import {useLocale} from '../../i18n/useLocale';

export function BuyBar({product, size}) {
  const {t, money} = useLocale();
  const addToCart = useAddToCart();
  const item = {
    type: 'product',
    refId: product.id,
    sizeMl: size.ml,
    unitPriceEGP: size.priceEGP,
  };
  return (
    <ActionBar>
      <Button
        title={
          product.active
            ? t('common.addToCartFor', {price: money(size.priceEGP)})
            : t('product.retired')
        }
        disabled={!product.active}
        onPress={() => addToCart(item)}
      />
    </ActionBar>
  );
}
