import {recipeLayers, STARTER_NOTES} from '@fragrance-shop/rules';
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {StillPyramid} from '../../components/pyramid/StillPyramid';
import {Text} from '../../components/Text';
import {useAppWidth} from '../../components/useAppWidth';
import {useLocale} from '../../i18n/useLocale';
import {colors, space} from '../../theme';

const PYRAMID_SHARE = 0.47;

const EXAMPLE = recipeLayers(
  {
    top: ['bergamot', 'saffron'],
    heart: ['rose', 'frankincense'],
    base: ['vanilla', 'amber', 'oud'],
  },
  new Map(STARTER_NOTES.map(note => [note.id, note])),
);

export const Hero = memo(function Hero() {
  const {t} = useLocale();
  const navigation = useNavigation();
  const width = useAppWidth();
  return (
    <View style={styles.band}>
      <View style={styles.words}>
        <Text variant="eyebrow" color="teal">
          {t('home.hero.eyebrow')}
        </Text>
        <Text
          role="heading"
          aria-level={2}
          variant={width < 360 ? 'display' : 'hero'}
          maxFontSizeMultiplier={1.3}>
          {t('home.hero.title')}
        </Text>
        <Text color="secondary">{t('home.hero.text')}</Text>
        <Button
          title={t('home.hero.action')}
          onPress={() => navigation.navigate('CreateScent')}
          style={styles.action}
        />
      </View>
      <StillPyramid layers={EXAMPLE} size={Math.round(width * PYRAMID_SHARE)} />
    </View>
  );
});

const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.gutter,
    paddingEnd: space.sm,
    paddingVertical: space.xl,
    backgroundColor: colors.bandStrong,
  },
  words: {flex: 1, gap: 6},
  action: {
    alignSelf: 'flex-start',
    marginTop: space.sm,
    paddingHorizontal: space.gutter,
  },
});
