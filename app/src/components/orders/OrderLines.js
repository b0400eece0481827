import {StyleSheet, View} from 'react-native';
import {useLocale} from '../../i18n/useLocale';
import {space} from '../../theme';
import {Text} from '../Text';
import {LineSummary} from './LineSummary';

export function OrderLine({line, children}) {
  const {t, money} = useLocale();
  const {qty, unitPriceEGP} = line;
  return (
    <LineSummary
      line={line}
      trailing={<Text variant="heading">{money(qty * unitPriceEGP)}</Text>}>
      <Text variant="label" color="secondary">
        {t(qty > 1 ? 'orders.line.quantityEach' : 'orders.line.quantity', {
          qty,
          price: money(unitPriceEGP),
        })}
      </Text>
      {children}
    </LineSummary>
  );
}

/** An order's lines, with the names, recipes and prices that were frozen when it was placed. */
export function OrderLines({items}) {
  return (
    <View style={styles.lines}>
      {items.map((line, at) => (
        <OrderLine key={at} line={line} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({lines: {gap: space.gutter}});
