import NativeSlider from '@react-native-community/slider';
import {Platform, StyleSheet, View} from 'react-native';
import {useLocale} from '../i18n/useLocale';
import {colors, sizes} from '../theme';
import {directionProps} from './Directed';

const ACTIONS = [{name: 'increment'}, {name: 'decrement'}];
const MOST_NUDGES = 10;

/**
 * The wrapper speaks for the slider, since the library reads out only percentages.
 * On the phones `inverted` mirrors all of it, so it sits in a left-to-right box; in a
 * browser it mirrors only the touches, and the box's direction mirrors the drawing.
 */
export function Slider({label, valueText, value, min, max, step, onChange}) {
  const {isRtl, direction} = useLocale();
  const nudge = sign => {
    const distance = Math.max(step, (max - min) / MOST_NUDGES);
    onChange(Math.min(max, Math.max(min, value + sign * distance)));
  };
  // The phones' accessibility values are whole numbers.
  const stepsTo = point => Math.round((point - min) / step);
  const arrowKeys = {ArrowRight: isRtl ? -1 : 1, ArrowLeft: isRtl ? 1 : -1};
  return (
    <View
      accessible
      focusable
      role="slider"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={stepsTo(max)}
      aria-valuenow={stepsTo(value)}
      aria-valuetext={valueText}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({nativeEvent}) =>
        nudge(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      onKeyDown={({key}) => arrowKeys[key] && nudge(arrowKeys[key])}>
      <View
        aria-hidden
        {...directionProps(Platform.OS === 'web' ? direction : 'ltr')}>
        <NativeSlider
          tapToSeek
          inverted={isRtl}
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={step}
          onValueChange={onChange}
          minimumTrackTintColor={colors.teal}
          maximumTrackTintColor={colors.tealTrack}
          thumbTintColor={colors.teal}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({slider: {height: sizes.target}});
