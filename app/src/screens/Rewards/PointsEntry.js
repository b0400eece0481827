import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {useLocale} from '../../i18n/useLocale';
import {colors, space} from '../../theme';

export function PointsEntry({entry: {delta, reason, orderNumber, createdAt}}) {
  const {t, date, number, ltr} = useLocale();
  const isGain = delta > 0;
  const kind = reason === 'reversal' && isGain ? 'refund' : reason;
  const title = t(`rewards.reason.${kind}`);
  const amount = ltr(`${isGain ? '+' : '−'}${number(Math.abs(delta))}`);
  const when = orderNumber
    ? t('rewards.orderOn', {number: orderNumber, date: date(createdAt)})
    : date(createdAt);
  return (
    <View
      accessible
      role="group"
      aria-label={[title, amount, when].join(t('common.list.comma'))}
      style={styles.entry}>
      <View style={styles.words}>
        <Text variant="label">{title}</Text>
        <Text variant="small" color="muted">
          {when}
        </Text>
      </View>
      <Text variant="heading" color={isGain ? 'saving' : 'ink'}>
        {amount}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  words: {flex: 1, gap: 2},
});
