import {LIMITS, scentNameSchema} from '@fragrance-shop/rules';
import {useNavigation} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useAddToCart} from '../../features/cart/useAddToCart';
import {useCatalogue} from '../../queries/catalogue';

const NO_SIZES = [];

/** The last step: the checked name, the size and price, and the way into the cart. */
export function useOrderScent({draft, lineId, current, discard}) {
  const navigation = useNavigation();
  const addToCart = useAddToCart();
  const sizes = useCatalogue().settings?.customScentSizes ?? NO_SIZES;
  const nameRef = useRef(null);
  const [wasRefused, setWasRefused] = useState(false);

  const size =
    sizes.find(({ml}) => ml === draft.sizeMl) ??
    sizes[Math.floor((sizes.length - 1) / 2)];
  const {data: name, error} = scentNameSchema.safeParse(draft.name);
  // A name too short is still being typed; one too long is wrong already.
  const isTooLong = [...draft.name].length > LIMITS.scentNameLength.max;

  function order() {
    if (error) {
      setWasRefused(true);
      nameRef.current?.focus();
      return;
    }
    const {character, family, noteIds} = draft;
    const item = {
      type: 'custom',
      scent: {name, character, family, noteIds},
      sizeMl: size.ml,
      unitPriceEGP: size.priceEGP,
    };
    // The first of two quick taps has already cleared the draft.
    const isStillOpen = current().step === 'name';
    if (isStillOpen && addToCart(item, {replaceId: lineId, quiet: true})) {
      navigation.popTo('Cart');
      discard();
    }
  }

  return {
    sizes,
    size,
    name,
    nameRef,
    nameProblem: wasRefused || isTooLong ? error?.issues[0].message : undefined,
    order,
  };
}
