import {Text} from '../../components/Text';
import {useLocale} from '../../i18n/useLocale';
import {isRepriced} from './priceCart';

/** Why a priced cart entry needs a second look, if it does. */
export function LineWarning({entry}) {
  const {t, money, errorText} = useLocale();
  if (!entry.problem && !isRepriced(entry)) {
    return null;
  }
  return (
    <Text role="alert" variant="label" color="burgundy">
      {entry.problem
        ? errorText(entry.problem)
        : t('cart.repriced', {
            old: money(entry.line.unitPriceEGP),
            price: money(entry.unitPriceEGP),
          })}
    </Text>
  );
}
