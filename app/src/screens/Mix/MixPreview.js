import {MIX_RATIOS, mixLayers, productLayers} from '@fragrance-shop/rules';
import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Pyramid} from '../../components/pyramid/Pyramid';
import {Slider} from '../../components/Slider';
import {Text} from '../../components/Text';
import {useLocale} from '../../i18n/useLocale';
import {colors, space} from '../../theme';

const NO_NOTES = {top: [], heart: [], base: []};

function layersOf(a, b, ratioA, notesById) {
  if (a && b) {
    return mixLayers(a, b, ratioA, notesById);
  }
  return a || b ? productLayers(a ?? b, notesById) : NO_NOTES;
}

function Share({name, percent, style}) {
  const {t} = useLocale();
  return (
    <View aria-hidden style={[styles.share, style]}>
      <Text variant="title" color="teal">
        {t('mix.percent', {percent})}
      </Text>
      <Text variant="small" color="secondary" numberOfLines={1} ownWords>
        {name}
      </Text>
    </View>
  );
}

/** The merged notes, with the slider that weighs them right beneath. */
export function MixPreview({a, b, ratioA, notesById, paused, onRatio}) {
  const {t, nameOf} = useLocale();
  const layers = useMemo(
    () => layersOf(a, b, ratioA, notesById),
    [a, b, ratioA, notesById],
  );
  const nameA = a ? nameOf(a) : t('mix.slot.a');
  const nameB = b ? nameOf(b) : t('mix.slot.b');
  const ratioB = 100 - ratioA;
  return (
    <View style={styles.band}>
      <Pyramid
        layers={layers}
        paused={paused}
        unlabelled={layers === NO_NOTES}
      />
      <View style={styles.ratio}>
        <View style={styles.shares}>
          <Share name={nameA} percent={ratioA} style={styles.atStart} />
          <Share name={nameB} percent={ratioB} style={styles.atEnd} />
        </View>
        <Slider
          label={t('mix.ratio')}
          valueText={t('mix.ratioValue', {nameA, nameB, ratioA, ratioB})}
          value={ratioA}
          min={MIX_RATIOS[0]}
          max={MIX_RATIOS.at(-1)}
          step={MIX_RATIOS[1] - MIX_RATIOS[0]}
          onChange={onRatio}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    marginHorizontal: -space.gutter,
    paddingVertical: space.sm,
    backgroundColor: colors.band,
  },
  ratio: {paddingHorizontal: space.gutter, paddingTop: space.sm},
  shares: {flexDirection: 'row', gap: space.gutter},
  share: {flex: 1},
  atStart: {alignItems: 'flex-start'},
  atEnd: {alignItems: 'flex-end'},
});
