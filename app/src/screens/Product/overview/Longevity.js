import {longevityBand} from '@fragrance-shop/rules';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {useLocale} from '../../../i18n/useLocale';
import {colors, radii, space} from '../../../theme';

const METER_HOURS = Array.from({length: 12}, (_, index) => index + 1);
const SPRAY_HOUR = 8;

function clockLine(hours, {t, clock}) {
  const endHour = SPRAY_HOUR + hours;
  const times = {start: clock(SPRAY_HOUR), end: clock(endHour % 24)};
  const ending =
    {12: 'noon', 24: 'midnight'}[endHour] ??
    (endHour > 24 ? 'nextDay' : 'sameDay');
  return t(`product.until.${ending}`, times);
}

export function Longevity({hours}) {
  const locale = useLocale();
  const {t} = locale;
  return (
    <Card tinted style={styles.card}>
      <View style={styles.head}>
        <Text variant="label" weight="bold">
          {t('product.lasts', {count: hours})}
        </Text>
        <Text variant="label" color="teal">
          {t(`common.band.${longevityBand(hours)}`)}
        </Text>
      </View>
      <View aria-hidden style={styles.meter}>
        {METER_HOURS.map(hour => (
          <View
            key={hour}
            style={[styles.hour, hour <= hours && styles.wornHour]}
          />
        ))}
      </View>
      <Text variant="small" color="muted">
        {clockLine(hours, locale)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 6, paddingVertical: 10},
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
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
  wornHour: {backgroundColor: colors.teal},
});
