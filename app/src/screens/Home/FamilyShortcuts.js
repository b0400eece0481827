import {FAMILIES} from '@fragrance-shop/rules';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {AccordMark} from '../../components/notes/AccordMark';
import {Photo} from '../../components/Photo';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useLocale} from '../../i18n/useLocale';
import {openTab} from '../../services/navigator';
import {colors, radii, space} from '../../theme';

const ACCORD_BY_FAMILY = {oriental: 'amber', floral: 'floral', woody: 'woody'};

function Shortcut({family, photoKey}) {
  const {t} = useLocale();
  const name = t(`common.family.${family}`);
  const text = t(`home.families.${family}`);
  return (
    <Touchable
      label={`${name}. ${text}`}
      onPress={() => openTab('Catalogue', {family})}
      style={styles.shortcut}>
      {photoKey ? (
        <Photo photoKey={photoKey} size="medium" style={styles.picture} />
      ) : (
        <View style={[styles.picture, styles.plain]}>
          <AccordMark accord={ACCORD_BY_FAMILY[family]} size={64} />
        </View>
      )}
      <Text variant="heading" center>
        {name}
      </Text>
      <Text variant="caption" color="muted" center>
        {text}
      </Text>
    </Touchable>
  );
}

export const FamilyShortcuts = memo(function FamilyShortcuts({photoKeys}) {
  const {t} = useLocale();
  return (
    <Section title={t('home.families.title')} style={styles.section}>
      <View style={styles.row}>
        {FAMILIES.map(family => (
          <Shortcut key={family} family={family} photoKey={photoKeys[family]} />
        ))}
      </View>
    </Section>
  );
});

const styles = StyleSheet.create({
  section: {paddingHorizontal: space.gutter},
  row: {flexDirection: 'row', gap: space.sm},
  shortcut: {flex: 1},
  picture: {aspectRatio: 0.75, marginBottom: 6, borderRadius: radii.control},
  plain: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.band,
  },
});
