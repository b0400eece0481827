import {POINTS, pointsValueEGP} from '@fragrance-shop/rules';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {useLocale} from '../../i18n/useLocale';
import {colors, space} from '../../theme';

export function Balance({balance}) {
  const {t, money, number, ltr} = useLocale();
  const {step, egpPerStep, egpPerPointEarned} = POINTS;
  const worth = pointsValueEGP(balance);
  return (
    <View style={styles.band}>
      <Text variant="label" color="secondary" center>
        {t('rewards.balance')}
      </Text>
      <Text variant="display" color="teal" center>
        {balance < 0
          ? t('rewards.owed', {points: ltr(`−${number(-balance)}`)})
          : t('common.points', {count: balance})}
      </Text>
      {worth > 0 ? (
        <Text variant="label" center>
          {t('rewards.worth', {value: money(worth)})}
        </Text>
      ) : null}
      <Text variant="small" color="secondary" center style={styles.rules}>
        {t('rewards.how', {
          spend: money(egpPerPointEarned),
          step,
          value: money(egpPerStep),
        })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    gap: space.xs,
    marginTop: -space.gutter,
    marginHorizontal: -space.gutter,
    padding: space.xl,
    backgroundColor: colors.band,
  },
  rules: {marginTop: space.sm},
});
