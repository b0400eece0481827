import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {IconButton, LinkButton} from '../../components/Button';
import {lineName, LineSummary} from '../../components/orders/LineSummary';
import {Text} from '../../components/Text';
import {useAppWidth} from '../../components/useAppWidth';
import {LineWarning} from '../../features/cart/LineWarning';
import {useLineFacts} from '../../features/cart/useLineFacts';
import {useLocale} from '../../i18n/useLocale';
import {quantityStepped} from '../../store/cart';
import {colors, space} from '../../theme';
import {QuantityStepper} from './QuantityStepper';
import {useRemoveLine} from './useRemoveLine';

export function CartLine({entry}) {
  const {line, unitPriceEGP, problem} = entry;
  const locale = useLocale();
  const {t, money} = locale;
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isNarrow = useAppWidth() < 360;
  const remove = useRemoveLine();
  const facts = useLineFacts(line);
  const name = lineName(facts, locale);
  return (
    <View style={styles.line}>
      <LineSummary
        line={facts}
        pictureSize={isNarrow ? 56 : 80}
        trailing={
          <IconButton
            icon="trash-can-outline"
            size={22}
            color={problem ? 'burgundy' : 'muted'}
            label={t('cart.remove', {name})}
            onPress={() => remove(line, name)}
            style={styles.remove}
          />
        }>
        <LineWarning entry={entry} />
        {line.type === 'custom' ? (
          <LinkButton
            title={t('cart.editScent')}
            label={t('cart.editScentNamed', {name})}
            icon="pencil-outline"
            onPress={() =>
              navigation.navigate('CreateScent', {lineId: line.id})
            }
          />
        ) : null}
        {problem ? null : (
          <View style={styles.amounts}>
            <QuantityStepper
              name={name}
              qty={line.qty}
              onStep={step => dispatch(quantityStepped({id: line.id, step}))}
            />
            <Text variant="heading">{money(unitPriceEGP * line.qty)}</Text>
          </View>
        )}
      </LineSummary>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    paddingBottom: space.gutter,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  // The full-size target overhangs, so that the row stays as short as the name.
  remove: {marginVertical: -11, marginEnd: -11},
  amounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    marginTop: 6,
  },
});
