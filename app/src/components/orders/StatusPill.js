import {StyleSheet, View} from 'react-native';
import {useLocale} from '../../i18n/useLocale';
import {colors, radii, space} from '../../theme';
import {Text} from '../Text';

const OPEN = {fill: 'tealPanel', ink: 'teal'};
const UNDONE = {fill: 'burgundyWash', ink: 'burgundy'};
const CLOSED = {
  delivered: {fill: 'teal', ink: 'onDark'},
  cancelled: UNDONE,
  returned: UNDONE,
};

/** `title` names a status that is not an order's. */
export function StatusPill({status, title}) {
  const {t} = useLocale();
  const {fill, ink} = CLOSED[status] ?? OPEN;
  return (
    <View style={[styles.pill, {backgroundColor: colors[fill]}]}>
      <Text variant="small" weight="medium" color={ink}>
        {title ?? t(`common.status.${status}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radii.pill,
  },
});
