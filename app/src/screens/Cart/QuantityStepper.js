import {LIMITS} from '@fragrance-shop/rules';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/Button';
import {choiceStyles} from '../../components/choiceStyles';
import {Text} from '../../components/Text';
import {useLocale} from '../../i18n/useLocale';

export function QuantityStepper({name, qty, onStep}) {
  const {t} = useLocale();
  return (
    <View
      role="group"
      aria-label={t('cart.quantityOf', {name, qty})}
      style={[choiceStyles.frame, styles.stepper]}>
      <IconButton
        icon="minus"
        size={20}
        label={t('cart.fewer', {name})}
        disabled={qty <= LIMITS.qty.min}
        onPress={() => onStep(-1)}
      />
      <Text variant="heading" aria-live="polite" center style={styles.count}>
        {qty}
      </Text>
      <IconButton
        icon="plus"
        size={20}
        label={t('cart.more', {name})}
        disabled={qty >= LIMITS.qty.max}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {flexDirection: 'row', alignItems: 'center'},
  count: {minWidth: 20},
});
