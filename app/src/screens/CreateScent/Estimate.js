import {estimateLongevity} from '@fragrance-shop/rules';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {useScentSentences} from '../../i18n/scentSentences';
import {useLocale} from '../../i18n/useLocale';
import {colors, radii, space} from '../../theme';

const BANDS = ['lighter', 'typical', 'longer'];
const BAR_HEIGHTS = [10, 17, 24];

/** How long the notes may last beside other scents. The method supports no number of hours. */
export function Estimate({layers, variant = 'small', ...textProps}) {
  const {t} = useLocale();
  const {estimateReason} = useScentSentences();
  const estimate = estimateLongevity(Object.values(layers).flat());
  const level = BANDS.indexOf(estimate.band);
  return (
    <View accessible aria-live="polite" style={styles.estimate}>
      <View style={styles.meter}>
        {BANDS.map((band, at) => (
          <View
            key={band}
            style={[
              styles.bar,
              {height: BAR_HEIGHTS[at]},
              at <= level && styles.reached,
            ]}
          />
        ))}
      </View>
      <View style={styles.words}>
        <Text variant={variant} weight="bold" {...textProps}>
          {t(`create.estimate.${estimate.band}`)}
        </Text>
        <Text variant="caption" color="muted" {...textProps}>
          {estimateReason(estimate)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  estimate: {flexDirection: 'row', alignItems: 'center', gap: space.sm + 2},
  meter: {flexDirection: 'row', alignItems: 'flex-end', gap: 3},
  bar: {width: 6, borderRadius: radii.pill, backgroundColor: colors.tealTrack},
  reached: {backgroundColor: colors.teal},
  words: {flex: 1},
});
