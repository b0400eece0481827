import {StyleSheet, View} from 'react-native';
import {useLocale} from '../../i18n/useLocale';
import {colors, radii, space} from '../../theme';
import {Text} from '../Text';

function Amount({title, amount, variant = 'body', color = 'prose', style}) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${title}: ${amount}`}
      style={[styles.row, style]}>
      <Text variant={variant} color={color} style={styles.words}>
        {title}
      </Text>
      <Text variant={variant} color={color} style={styles.words}>
        {amount}
      </Text>
    </View>
  );
}

/** An order's or a cart's sums. A `deliveryFee` of null is one that is not known yet. */
export function OrderTotals({totals}) {
  const {t, money, number} = useLocale();
  const {subtotal, pointsUsed, discount, deliveryFee, total} = totals;
  const hasFee = deliveryFee !== null;
  return (
    <View style={styles.totals}>
      <Amount title={t('orders.totals.subtotal')} amount={money(subtotal)} />
      {discount > 0 ? (
        <Amount
          title={t('orders.totals.discount', {points: number(pointsUsed)})}
          amount={`−${money(discount)}`}
          color="saving"
        />
      ) : null}
      <Amount
        title={t('orders.totals.delivery')}
        amount={hasFee ? money(deliveryFee) : t('orders.totals.feeUnknown')}
      />
      <Amount
        title={t(hasFee ? 'orders.totals.total' : 'orders.totals.beforeFee')}
        amount={money(total)}
        variant="heading"
        color="ink"
        style={styles.total}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  totals: {
    gap: space.sm,
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.control,
    backgroundColor: colors.panel,
  },
  row: {flexDirection: 'row', justifyContent: 'space-between', gap: space.md},
  words: {flexShrink: 1},
  total: {
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.skeleton,
  },
});
