import {memo, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {LinkButton} from '../../components/Button';
import {Text} from '../../components/Text';
import {useAppWidth} from '../../components/useAppWidth';
import {useLocale} from '../../i18n/useLocale';
import {space} from '../../theme';
import {PageSection} from './PageSection';

const CLAMPED_LINES = 4;
const AVERAGE_LETTER_WIDTH = 6.5;

// Estimated, since measuring would make the page jump. A wrong guess hides
// nothing: text is clamped only together with its Read more.
function useIsLong(text) {
  const lineWidth = useAppWidth() - 2 * space.gutter;
  const letterWidth = AVERAGE_LETTER_WIDTH * useWindowDimensions().fontScale;
  const lines = text
    .split('\n')
    .map(({length}) => Math.ceil((length * letterWidth) / lineWidth) || 1)
    .reduce((sum, count) => sum + count);
  return lines > CLAMPED_LINES + 1;
}

export const Description = memo(function Description({product}) {
  const {t, descriptionOf} = useLocale();
  const text = descriptionOf(product) ?? '';
  const isLong = useIsLong(text);
  const [isOpen, setOpen] = useState(false);
  if (!text) {
    return null;
  }
  return (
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
            onPress={() => setOpen(!isOpen)}
            style={styles.more}
          />
        ) : null}
      </View>
    </PageSection>
  );
});

const styles = StyleSheet.create({more: {marginBottom: -space.md}});
