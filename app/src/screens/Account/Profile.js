import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {useLocale} from '../../i18n/useLocale';
import {colors, radii, space} from '../../theme';

export function Profile({user}) {
  const {t, ltr} = useLocale();
  return (
    <View style={styles.band}>
      <Text role="heading" aria-level={2} variant="display" ownWords>
        {user.name}
      </Text>
      {[user.email, user.phone].filter(Boolean).map(contact => (
        <Text key={contact} color="secondary">
          {ltr(contact)}
        </Text>
      ))}
      <View style={styles.points}>
        <Icon name="star-four-points" size={16} color="onDark" />
        <Text variant="label" color="onDark">
          {t('common.points', {count: user.pointsBalance})}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    marginTop: -space.gutter,
    marginHorizontal: -space.gutter,
    paddingHorizontal: space.gutter,
    paddingVertical: space.lg,
    backgroundColor: colors.band,
  },
  points: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: space.md,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.teal,
  },
});
