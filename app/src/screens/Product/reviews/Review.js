import {StyleSheet, View} from 'react-native';
import {Text} from '../../../components/Text';
import {useLocale} from '../../../i18n/useLocale';
import {colors, space} from '../../../theme';
import {Stars} from './Stars';

export function Review({
  review: {rating, text, authorName, createdAt},
  children,
}) {
  const {t, date} = useLocale();
  return (
    <View style={styles.review}>
      <View style={styles.head}>
        <Stars rating={rating} size={16} />
        <Text variant="label" ownWords numberOfLines={1} style={styles.author}>
          {authorName ?? t('reviews.anonymous')}
        </Text>
        <Text variant="caption" color="muted">
          {date(createdAt)}
        </Text>
      </View>
      {text ? (
        <Text color="prose" ownWords>
          {text}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  review: {
    gap: 6,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  head: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  author: {flex: 1},
});
