import {memo, useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {LinkButton} from '../../components/Button';
import {Text} from '../../components/Text';
import {useAppWidth} from '../../components/useAppWidth';
import {useLocale} from '../../i18n/useLocale';
import {space} from '../../theme';
import {PageSection} from './PageSection';

const CLAMPED_LINES = 4;
// Narrower than either typeface's average letter, so the estimate never has too many lines.
const LETTER_WIDTH = 5.5;

/** Estimated rather than measured, so that Read more is there at the first draw and nothing jumps. */
function useIsLong(text) {
  const {fontScale} = useWindowDimensions();
  const lettersPerLine =
    (useAppWidth() - 2 * space.gutter) / (LETTER_WIDTH * fontScale);
  const lines = text
    .split('\n')
    .reduce(
      (sum, line) => sum + Math.max(1, Math.ceil(line.length / lettersPerLine)),
      0,
    );
  return lines > CLAMPED_LINES;
}

export const Description = memo(function Description({product}) {
  const {t, descriptionOf} = useLocale();
  const text = descriptionOf(product) || product.descriptionAr || '';
  const isLong = useIsLong(text);
  const [isOpen, setIsOpen] = useState(false);
  return text ? (
    <PageSection title={t('product.about')}>
      <View>
        <Text
          color="prose"
          ownWords
          numberOfLines={isLong && !isOpen ? CLAMPED_LINES : undefined}>
          {text}
        </Text>
        {isLong ? (
          <LinkButton
            title={t(isOpen ? 'product.readLess' : 'product.readMore')}
            aria-expanded={isOpen}
            onPress={() => setIsOpen(!isOpen)}
          />
        ) : null}
      </View>
    </PageSection>
  ) : null;
});
