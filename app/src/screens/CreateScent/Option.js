import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {choiceStyles} from '../../components/choiceStyles';
import {Icon} from '../../components/Icon';
import {NoteMark} from '../../components/notes/NoteMark';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useLocale} from '../../i18n/useLocale';
import {space} from '../../theme';

const MARK_SIZE = 32;
const FLAGGED = {name: 'close-circle', color: 'burgundy'};
const STATES = {
  chosen: {name: 'check-circle', color: 'teal'},
  checkbox: {name: 'plus', color: 'teal'},
  radio: {name: 'circle-outline', color: 'fieldBorder'},
};

/** A tile for a character, a family or a note. `onPress` is given its `value`. */
export const Option = memo(function Option({
  role,
  value,
  icon,
  note,
  title,
  line,
  isChosen,
  isFlagged,
  onPress,
}) {
  const {t} = useLocale();
  const state = isFlagged ? FLAGGED : STATES[isChosen ? 'chosen' : role];
  return (
    <Touchable
      role={role}
      aria-checked={isChosen}
      label={line ? t('create.option', {title, line}) : title}
      onPress={() => onPress(value)}
      style={[
        choiceStyles.frame,
        styles.tile,
        isChosen && choiceStyles.chosen,
      ]}>
      {note ? <NoteMark note={note} size={MARK_SIZE} /> : null}
      {icon ? <Icon name={icon} color="teal" size={26} /> : null}
      <View style={styles.words}>
        <Text variant="label" weight="bold" color={isChosen ? 'teal' : 'ink'}>
          {title}
        </Text>
        {line ? (
          <Text variant="small" color={isFlagged ? 'burgundy' : 'muted'}>
            {line}
          </Text>
        ) : null}
      </View>
      <Icon size={20} {...state} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 7,
  },
  words: {flex: 1},
});
