import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {space} from '../../theme';
import {Icon} from '../Icon';
import {NoteMark} from '../notes/NoteMark';
import {Text} from '../Text';
import {mix} from './geometry/polygons';
import {MARK_GAP, MARK_SIZE, MAX_TEXT_SCALE} from './stage';

// The least at which ink still has a contrast of 4.5 on the aqua band.
const FADED_TEXT = 0.64;
const FADED_MARK = 0.25;
const INK = {note: 'ink', invitation: 'teal', more: 'muted'};

function useFading(presence, key, faded) {
  return useAnimatedStyle(() => ({
    opacity: mix(faded, 1, Math.sqrt(presence?.value[key] ?? 1)),
  }));
}

function Label({row: {key, kind, note, text, y, height}, contents, presence}) {
  const place = useAnimatedStyle(() => {
    const moving = contents.value.rows.find(row => row.key === key);
    const top = (moving ? moving.y : y) - height / 2;
    return {transform: [{translateY: Math.round(top)}]};
  });
  const markFading = useFading(presence, key, FADED_MARK);
  const textFading = useFading(presence, key, FADED_TEXT);
  return (
    <Animated.View
      testID={`label-${key}`}
      style={[styles.row, {height}, place]}>
      <Animated.View style={[styles.mark, markFading]}>
        {note ? <NoteMark note={note} size={MARK_SIZE} /> : null}
        {kind === 'invitation' ? (
          <Icon name="plus-circle-outline" size={MARK_SIZE} color="teal" />
        ) : null}
      </Animated.View>
      <Animated.View style={[styles.words, textFading]}>
        <Text
          variant="small"
          weight={kind === 'more' ? 'regular' : 'medium'}
          color={INK[kind]}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {text}
        </Text>
      </Animated.View>
    </Animated.View>
  );
}

/** React Native text, since Android's SVG text leaves Arabic unjoined and reversed. */
export const Labels = memo(function Labels({rows, contents, presence}) {
  return (
    <View style={styles.column}>
      {rows.map(row => (
        <Label key={row.key} {...{row, contents, presence}} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  column: {flex: 1},
  row: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: MARK_GAP,
  },
  mark: {width: MARK_SIZE},
  words: {flex: 1},
});
