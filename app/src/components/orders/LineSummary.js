import {LAYERS} from '@fragrance-shop/rules';
import {StyleSheet, View} from 'react-native';
import {useLocale} from '../../i18n/useLocale';
import {colors, radii, space} from '../../theme';
import {Icon} from '../Icon';
import {Photo} from '../Photo';
import {StillPyramid} from '../pyramid/StillPyramid';
import {Text} from '../Text';

const ICONS = {
  custom: 'pyramid',
  mix: 'set-center',
  discoveryBox: 'package-variant',
};

export const lineName = (line, {t, nameOf}) =>
  line.type === 'discoveryBox'
    ? t('common.screen.DiscoveryBox')
    : (nameOf(line) ?? t('orders.line.unnamed'));

export function LinePicture({line, size}) {
  const frame = [styles.picture, {width: size, height: size}];
  if (line.type === 'product') {
    return <Photo photoKey={line.photoKey} style={frame} />;
  }
  const layers = line.notes ?? line.mergedNotes;
  return (
    <View style={[frame, styles.band]}>
      {layers ? (
        <StillPyramid
          layers={layers}
          family={line.scent.family}
          size={size - space.sm}
        />
      ) : (
        <Icon name={ICONS[line.type]} size={size / 2} color="teal" />
      )}
    </View>
  );
}

/** What goes into a line: notes by layer, the two halves of a mix, or a box's samples. */
function contentsOf({notes, parts, samples}, {t, nameOf, isolate}) {
  const names = entities =>
    entities.map(each => isolate(nameOf(each))).join(t('common.list.comma'));
  if (notes) {
    return LAYERS.map(layer =>
      t('orders.line.layer', {
        layer: t(`common.layer.${layer}`),
        notes: names(notes[layer]),
      }),
    );
  }
  if (parts) {
    return parts.map(part =>
      t('orders.line.part', {name: names([part]), ml: part.ml}),
    );
  }
  return samples ? [names(samples)] : [];
}

/** A cart or order line: its picture, name, size and contents, with `children` beneath the words. */
export function LineSummary({line, pictureSize = 64, trailing, children}) {
  const locale = useLocale();
  return (
    <View style={styles.line}>
      <LinePicture line={line} size={pictureSize} />
      <View style={styles.words}>
        <View style={styles.head}>
          <Text variant="heading" ownWords style={styles.name}>
            {lineName(line, locale)}
          </Text>
          {trailing}
        </View>
        <Text color="secondary">
          {locale.t(`orders.line.${line.type}`, {
            ml: line.sizeMl,
            count: line.samples?.length,
          })}
        </Text>
        {contentsOf(line, locale).map((words, at) => (
          <Text key={at} variant="small" color="muted">
            {words}
          </Text>
        ))}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', gap: space.md},
  picture: {borderRadius: radii.control},
  band: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.band,
  },
  words: {flex: 1, gap: 2},
  head: {flexDirection: 'row', alignItems: 'flex-start', gap: space.sm},
  name: {flex: 1},
});
