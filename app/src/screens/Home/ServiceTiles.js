import {LIMITS, STARTER_NOTES} from '@fragrance-shop/rules';
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {NoteMark} from '../../components/notes/NoteMark';
import {Photo} from '../../components/Photo';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useLocale} from '../../i18n/useLocale';
import {colors, radii, space} from '../../theme';

const ART_SIZE = 124;

const notesOf = (...ids) => STARTER_NOTES.filter(({id}) => ids.includes(id));

// `icon` stands in for photos in a shop that has none yet.
const SERVICES = [
  {route: 'CreateScent', notes: notesOf('saffron', 'oud', 'rose', 'bergamot')},
  {route: 'Mix', icon: 'set-center'},
  {route: 'DiscoveryBox', icon: 'package-variant'},
  {route: 'Subscription', icon: 'calendar-heart'},
  {route: 'Consultation', icon: 'account-heart-outline'},
];

function Art({notes, icon, photoKeys = []}) {
  if (notes) {
    return (
      <View style={[styles.art, styles.marks]}>
        {notes.map(note => (
          <NoteMark key={note.id} note={note} size={42} />
        ))}
      </View>
    );
  }
  if (!photoKeys[0]) {
    return (
      <View style={[styles.art, styles.marks]}>
        <Icon name={icon} size={56} color="teal" />
      </View>
    );
  }
  return (
    <View style={styles.art}>
      {photoKeys.map((photoKey, place) => (
        <Photo
          key={place}
          photoKey={photoKey}
          style={photoKeys.length > 1 ? styles.halfPhoto : styles.wholePhoto}
        />
      ))}
    </View>
  );
}

function Tile({route, ...art}) {
  const {t} = useLocale();
  const navigation = useNavigation();
  const title = t(`common.screen.${route}`);
  const text = t(`home.services.${route}`, LIMITS.boxSamples);
  return (
    <Touchable
      label={`${title}. ${text}`}
      onPress={() => navigation.navigate(route)}
      style={styles.tile}>
      <Art {...art} />
      <View style={styles.words}>
        <Text variant="heading">{title}</Text>
        <Text variant="small" color="secondary">
          {text}
        </Text>
      </View>
      <Icon name="chevron-forward" color="teal" style={styles.onward} />
    </Touchable>
  );
}

export const ServiceTiles = memo(function ServiceTiles({photoKeys}) {
  const {t} = useLocale();
  return (
    <Section title={t('home.services.title')} style={styles.section}>
      {SERVICES.map(service => (
        <Tile
          key={service.route}
          photoKeys={photoKeys[service.route]}
          {...service}
        />
      ))}
    </Section>
  );
});

const styles = StyleSheet.create({
  section: {paddingHorizontal: space.gutter},
  tile: {
    minHeight: ART_SIZE,
    flexDirection: 'row',
    borderRadius: radii.control,
    overflow: 'hidden',
    backgroundColor: colors.band,
  },
  art: {
    width: ART_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
  },
  marks: {
    alignContent: 'center',
    justifyContent: 'center',
    gap: space.sm,
    backgroundColor: colors.bandStrong,
  },
  wholePhoto: {width: '100%'},
  halfPhoto: {width: '50%'},
  words: {
    flex: 1,
    justifyContent: 'center',
    gap: space.xs,
    paddingStart: space.md,
    paddingVertical: space.md,
  },
  onward: {alignSelf: 'center', marginEnd: space.xs},
});
