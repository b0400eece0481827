import {cleanText} from '@fragrance-shop/rules';
import {useIsFocused} from '@react-navigation/native';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon} from '../../components/Icon';
import {Pyramid} from '../../components/pyramid/Pyramid';
import {Text} from '../../components/Text';
import {useLocale} from '../../i18n/useLocale';
import {colors, sizes, space} from '../../theme';
import {Estimate} from './Estimate';
import {allIds} from './wizard';

const SHARE_OF_SCREEN = 0.325;
const TALLEST = 300;
// With less room, or larger text, a labelled pyramid would crowd out the choices.
const LEAST_ROOM = 660;
const LARGEST_TEXT = 1.4;
const THUMBNAIL = 112;
const NAME_HEIGHT = 24;

/** The pyramid's height, or null when it has to shrink to a thumbnail. */
function useFullHeight(isTyping) {
  const {height, fontScale} = useWindowDimensions();
  const {top, bottom} = useSafeAreaInsets();
  const room = height - top - bottom;
  return isTyping || room < LEAST_ROOM || fontScale > LARGEST_TEXT
    ? null
    : Math.min(TALLEST, Math.round(room * SHARE_OF_SCREEN));
}

function Name({name, ...props}) {
  return name ? (
    <Text
      testID="scent-name"
      variant="heading"
      color="teal"
      ownWords
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.2}
      style={name.length > 20 ? styles.longName : undefined}
      {...props}>
      {name}
    </Text>
  ) : null;
}

function Hint() {
  const {t} = useLocale();
  return (
    <View aria-hidden style={styles.hint}>
      <Icon name="rotate-3d-variant" size={16} color="muted" />
      <Text
        variant="caption"
        color="muted"
        maxFontSizeMultiplier={LARGEST_TEXT}
        style={styles.hintText}>
        {t('create.hint')}
      </Text>
    </View>
  );
}

/** The aqua band that keeps the pyramid in view through every step. */
export function Stage({draft, layers, isNamed, corner, ...pyramid}) {
  const isTyping = useKeyboardState(keyboard => keyboard.isVisible);
  const isFocused = useIsFocused();
  const height = useFullHeight(isTyping);
  const isNaming = draft.step === 'name';
  const name = isNaming ? cleanText(draft.name) : '';
  const status =
    allIds(draft.noteIds).length > 0 ? (
      <Estimate layers={layers} maxFontSizeMultiplier={LARGEST_TEXT} />
    ) : (
      <Hint />
    );

  return (
    <View style={[styles.stage, !height && styles.beside]}>
      <View style={height ? null : styles.thumbnail}>
        <Pyramid
          layers={layers}
          character={draft.character}
          family={draft.family}
          activeLayer={draft.step === 'notes' ? draft.layer : null}
          isFinished={isNaming && isNamed ? !isTyping : false}
          paused={!isFocused}
          height={height ? height + (isNaming ? space.md : 0) : THUMBNAIL}
          unlabelled={!height}
          foot={
            height && name ? (
              <Name name={name} center numberOfLines={1} />
            ) : null
          }
          footHeight={height && isNaming ? NAME_HEIGHT : 0}
          {...pyramid}
        />
      </View>
      {height ? null : (
        <View style={styles.aside}>
          {name ? <Name name={name} numberOfLines={3} /> : status}
        </View>
      )}
      {height && !isNaming ? <View style={styles.below}>{status}</View> : null}
      <View style={styles.corner}>{corner}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {backgroundColor: colors.band},
  beside: {flexDirection: 'row', alignItems: 'center', paddingStart: space.sm},
  thumbnail: {width: THUMBNAIL + space.md},
  aside: {flex: 1, paddingStart: space.xs, paddingEnd: space.gutter},
  below: {
    minHeight: sizes.target,
    justifyContent: 'center',
    paddingHorizontal: space.gutter,
    paddingBottom: space.xs,
  },
  corner: {position: 'absolute', top: 0, start: 0},
  hint: {flexDirection: 'row', alignItems: 'center', gap: 6},
  hintText: {flex: 1},
  longName: {fontSize: 13},
});
