import {
  LAYERS,
  elapsedAt,
  leadersAt,
  leadingLayerAt,
  presenceAt,
} from '@fragrance-shop/rules';
import {memo, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useScentSentences} from '../../i18n/scentSentences';
import {useLocale} from '../../i18n/useLocale';
import {space} from '../../theme';
import {Slider} from '../Slider';
import {Span, Text} from '../Text';
import {bandKey} from './bands';
import {MAX_TEXT_SCALE} from './stage';
import {hourTicks, momentText, stageTicks} from './wearWords';

// Paces the stages of a scent whose hours nobody knows; it is never shown.
const NOMINAL_HOURS = 8;
const STEPS = 100;
const TICK_WIDTH = 72;
const TWO_LINES = 44;

// The cube root keeps a faint note's colour recognisable.
function presenceByBand(layers, hours, elapsedHours) {
  const presence = presenceAt(layers, hours, elapsedHours);
  return Object.fromEntries(
    LAYERS.flatMap(layer =>
      layers[layer].map((note, at) => [
        bandKey(layer, note),
        Math.cbrt(presence[layer][at]),
      ]),
    ),
  );
}

const Ticks = memo(function Ticks({hours}) {
  const {t} = useLocale();
  const type = {
    variant: 'caption',
    color: 'muted',
    maxFontSizeMultiplier: MAX_TEXT_SCALE,
  };
  const ticks = hours ? hourTicks(hours, t) : stageTicks(NOMINAL_HOURS, t);
  return (
    <View aria-hidden style={styles.ticks}>
      <Text {...type}>{t('pyramid.tick.start')}</Text>
      {ticks.map(({position, text}) => (
        <View key={text} style={[styles.tick, {start: `${position * 100}%`}]}>
          <Text center {...type}>
            {text}
          </Text>
        </View>
      ))}
      <Text {...type}>
        {hours
          ? t('pyramid.tick.hours', {count: hours})
          : t('pyramid.tick.end')}
      </Text>
    </View>
  );
});

/**
 * Moves a scent through time. It writes each band's strength to `presence`, a
 * shared value that a Pyramid reads, so the pyramid never renders for it.
 * Without `hours` it names stages, and shows the whole scent until it is moved.
 */
export function WearSlider({layers, hours, presence}) {
  const {t} = useLocale();
  const {noteList} = useScentSentences();
  const [step, setStep] = useState(hours ? 0 : null);
  const [captionHeight, setCaptionHeight] = useState(TWO_LINES);
  const span = hours ?? NOMINAL_HOURS;
  const elapsed = elapsedAt((step ?? 0) / STEPS, span);
  const isWhole = step === null;

  useEffect(() => {
    presence.set(isWhole ? {} : presenceByBand(layers, span, elapsed));
  }, [presence, isWhole, layers, span, elapsed]);
  useEffect(() => () => presence.set({}), [presence]);

  const moment = hours
    ? momentText(elapsed, t)
    : t(`pyramid.moment.${leadingLayerAt(span, elapsed)}`);
  const leaders = t('pyramid.leaders', {
    notes: noteList(leadersAt(layers, span, elapsed)),
  });

  return (
    <View style={styles.wear}>
      {/* It never shrinks again, so the slider stays under the finger. */}
      <View
        style={[styles.caption, {minHeight: captionHeight}]}
        onLayout={event => setCaptionHeight(event.nativeEvent.layout.height)}>
        <Text testID="wear-caption">
          <Span weight="bold">{moment}</Span> {leaders}
        </Text>
      </View>
      <Slider
        label={t('pyramid.slider')}
        valueText={`${moment} ${leaders}`}
        value={step ?? 0}
        min={0}
        max={STEPS}
        step={1}
        onChange={setStep}
      />
      <Ticks hours={hours} />
      <Text variant="caption" color="muted">
        {t('pyramid.illustration')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  wear: {paddingHorizontal: space.gutter},
  caption: {justifyContent: 'flex-end'},
  ticks: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginBottom: space.xs,
  },
  tick: {position: 'absolute', width: TICK_WIDTH, marginStart: -TICK_WIDTH / 2},
});
