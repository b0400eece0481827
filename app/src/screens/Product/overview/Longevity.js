import {longevityBand} from '@fragrance-shop/rules';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {useLocale} from '../../../i18n/useLocale';
import {colors, radii, space} from '../../../theme';

const SPRAY_HOUR = 8;
const METER_HOURS = 12;

function clockSentence(hours, {t, clock}) {
  const endHour = SPRAY_HOUR + hours;
  const ending =
    {12: 'noon', 24: 'midnight'}[endHour] ??
    (endHour > 24 ? 'nextDay' : 'sameDay');
  return t(`product.clock.${ending}`, {
    from: clock(SPRAY_HOUR),
    to: clock(endHour % 24),
  });
}

export function Longevity({hours}) {
  const locale = useLocale();
  const {t} = locale;
  return (
    <Card tinted accessible style={styles.card}>
      <View style={styles.head}>
        <Text variant="label" weight="bold">
          {t('product.lasts', {count: hours})}
        </Text>
        <Text variant="small" weight="medium" color="teal">
          {t(`common.band.${longevityBand(hours)}`)}
        </Text>
      </View>
      <View aria-hidden style={styles.meter}>
        {Array.from({length: Math.max(METER_HOURS, hours)}, (_, hour) => (
          <View
            key={hour}
            style={[styles.hour, hour < hours && styles.lasting]}
          />
        ))}
      </View>
      <Text variant="small" color="muted">
        {clockSentence(hours, locale)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 6, paddingVertical: 10},
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  meter: {flexDirection: 'row', gap: 3},
  hour: {
    flex: 1,
    height: 6,
    borderRadius: radii.round,
    backgroundColor: colors.tealTrack,
  },
  lasting: {backgroundColor: colors.teal},
});
