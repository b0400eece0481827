import {LIMITS} from '@fragrance-shop/rules';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {Photo} from '../../components/Photo';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useLocale} from '../../i18n/useLocale';
import {colors, radii, space} from '../../theme';

const {min, max} = LIMITS.boxSamples;
const SLOT_SIZE = 50;

function Sample({product, onRemove}) {
  const {t, nameOf} = useLocale();
  return (
    <Touchable
      label={t('discovery.remove', {name: nameOf(product)})}
      onPress={() => onRemove(product.id)}>
      <Photo photoKey={product.photoKeys[0]} style={styles.slot} />
      <View style={styles.cross}>
        <Icon name="close" size={12} color="onDark" />
      </View>
    </Touchable>
  );
}

function progressKey(count) {
  if (count === 0) {
    return 'discovery.start';
  }
  if (count < min) {
    return 'discovery.needed';
  }
  return count < max ? 'discovery.room' : 'discovery.complete';
}

/** The box's five places, which stay in view while the shopper scrolls through the samples. */
export function BoxTray({samples, samplePriceEGP, onRemove}) {
  const {t, money} = useLocale();
  const count = samples.length;
  return (
    <View style={styles.tray}>
      <View style={styles.slots}>
        {samples.map(product => (
          <Sample key={product.id} product={product} onRemove={onRemove} />
        ))}
        {Array.from({length: max - count}, (_, place) => (
          <View key={place} aria-hidden style={[styles.slot, styles.vacant]}>
            <Icon name="test-tube-empty" size={20} color="tealTrack" />
          </View>
        ))}
      </View>
      <Text variant="label" color="teal" center aria-live="polite">
        {t(progressKey(count), {
          min,
          max,
          count: (count < min ? min : max) - count,
          price: money(samplePriceEGP),
        })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tray: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    backgroundColor: colors.band,
  },
  slots: {flexDirection: 'row', justifyContent: 'center', gap: space.sm},
  slot: {width: SLOT_SIZE, height: SLOT_SIZE, borderRadius: radii.control},
  vacant: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.tealMid,
    backgroundColor: colors.page,
  },
  cross: {
    position: 'absolute',
    top: -space.xs,
    end: -space.xs,
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: colors.teal,
  },
});
