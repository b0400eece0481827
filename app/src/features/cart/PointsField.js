import {POINTS, redeemablePoints} from '@fragrance-shop/rules';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {LinkButton} from '../../components/Button';
import {TextField} from '../../components/form/TextField';
import {Notice} from '../../components/Notice';
import {useLocale} from '../../i18n/useLocale';
import {pointsTyped} from '../../store/cart';
import {space} from '../../theme';

/** Points apply as they are typed. `cart` is what `usePricedCart` returns. */
export function PointsField({cart: {points, totals}}) {
  const {t, money, number, errorText} = useLocale();
  const dispatch = useDispatch();
  const [focused, setFocused] = useState(false);
  const {subtotal, pointsUsed, discount} = totals;
  const most = redeemablePoints({subtotal, balance: points.balance});
  const cap = redeemablePoints({subtotal, balance: Infinity});
  const problem = points.problem && errorText(points.problem);
  const type = text => dispatch(pointsTyped(text));
  return (
    <View style={styles.points}>
      <TextField
        label={t('cart.points.label')}
        kind="number"
        placeholder="0"
        value={points.typed}
        onChangeText={type}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        // "5" and "50" are on the way to "500": no red until the shopper moves on.
        error={focused ? undefined : problem}
        hint={
          problem ??
          t('cart.points.hint', {
            balance: t('common.points', {count: points.balance}),
            step: POINTS.step,
            value: money(POINTS.egpPerStep),
          })
        }
        trailing={
          most > pointsUsed ? (
            <LinkButton
              title={t('cart.points.useMost', {points: number(most)})}
              onPress={() => type(String(most))}
              style={styles.inline}
            />
          ) : null
        }
      />
      {points.asked > pointsUsed ? (
        <Notice
          tone="warning"
          text={t(
            pointsUsed < cap
              ? 'cart.points.loweredToBalance'
              : 'cart.points.loweredToCap',
            {points: number(pointsUsed), discount: money(discount)},
          )}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  points: {gap: space.sm},
  inline: {alignSelf: 'center'},
});
