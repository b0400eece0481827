import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {IntroBand} from '../../components/IntroBand';
import {Text} from '../../components/Text';
import {useLocale} from '../../i18n/useLocale';
import {colors, radii, space} from '../../theme';

export function Profile({user}) {
  const {t, ltr} = useLocale();
  return (
    <IntroBand title={user.name}>
      {[user.email, user.phone].filter(Boolean).map(contact => (
        <Text key={contact} color="secondary" style={styles.contact}>
          {ltr(contact)}
        </Text>
      ))}
      <View style={styles.points}>
        <Icon name="star-four-points" size={16} color="onDark" />
        <Text variant="label" color="onDark">
          {t('common.points', {count: user.pointsBalance})}
        </Text>
      </View>
    </IntroBand>
  );
}

const styles = StyleSheet.create({
  contact: {marginTop: -space.sm},
  points: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.teal,
  },
});
