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
    opacity: mix(faded, 1, presence?.value[key] ?? 1),
  }));
}

const Label = memo(function Label({
  name,
  kind,
  note,
  text,
  y,
  height,
  contents,
  presence,
}) {
  const place = useAnimatedStyle(() => {
    const moving = contents.value.rows.find(row => row.key === name);
    const top = (moving ? moving.y : y) - height / 2;
    return {transform: [{translateY: Math.round(top)}]};
  });
  const markFading = useFading(presence, name, FADED_MARK);
  const textFading = useFading(presence, name, FADED_TEXT);
  return (
    <Animated.View
      testID={`label-${name}`}
      style={[styles.row, kind === 'more' && styles.more, {height}, place]}>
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
});

/** React Native text, since Android's SVG text leaves Arabic unjoined and reversed. */
export const Labels = memo(function Labels({rows, contents, presence}) {
  return (
    <View style={styles.column}>
      {rows.map(({key, ...row}) => (
        <Label key={key} name={key} {...row} {...{contents, presence}} />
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
  more: {top: -2, alignItems: 'flex-start'},
  mark: {width: MARK_SIZE},
  words: {flex: 1},
});
