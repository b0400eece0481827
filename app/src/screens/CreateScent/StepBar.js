import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useLocale} from '../../i18n/useLocale';
import {colors, radii, space} from '../../theme';
import {STEPS, allIds} from './wizard';

/** What was chosen at each step, if anything. */
function answersOf({character, family, noteIds}, t) {
  const count = allIds(noteIds).length;
  return {
    character: character && t(`common.character.${character}`),
    family: family && t(`common.family.${family}`),
    notes: count > 0 && t('create.step.noteCount', {count}),
  };
}

/** The four steps. Any up to `furthest` can be opened. */
export function StepBar({draft, furthest, onOpen}) {
  const {t} = useLocale();
  const answers = answersOf(draft, t);
  const open = STEPS.indexOf(draft.step);
  return (
    <View style={styles.bar}>
      {STEPS.map((step, at) => {
        const title =
          (at !== open && answers[step]) || t(`create.step.${step}`);
        const place = {number: at + 1, total: STEPS.length};
        return (
          <Touchable
            key={step}
            label={t('create.step.label', {...place, title})}
            aria-current={at === open ? 'step' : undefined}
            disabled={at > furthest}
            onPress={() => onOpen(step)}
            style={styles.step}>
            <View style={[styles.track, at <= open && styles.reached]} />
            <Text
              variant="caption"
              weight={at === open ? 'bold' : 'regular'}
              color={at <= open ? 'teal' : 'hint'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}>
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', gap: 6, paddingHorizontal: space.gutter},
  step: {flex: 1, justifyContent: 'center', gap: 6},
  track: {height: 3, borderRadius: radii.pill, backgroundColor: colors.border},
  reached: {backgroundColor: colors.teal},
});
