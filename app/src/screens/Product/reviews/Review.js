import {StyleSheet, View} from 'react-native';
import {Text} from '../../../components/Text';
import {useLocale} from '../../../i18n/useLocale';
import {colors, space} from '../../../theme';
import {Stars} from './Stars';

export function Review({review, author = review.authorName}) {
  const {t, date} = useLocale();
  return (
    <View style={styles.review}>
      <View style={styles.head}>
        <Stars rating={review.rating} size={16} />
        <Text variant="label" numberOfLines={1} ownWords style={styles.author}>
          {author ?? t('reviews.anonymous')}
        </Text>
        <Text variant="caption" color="muted">
          {date(review.createdAt)}
        </Text>
      </View>
      {review.text ? (
        <Text color="prose" ownWords>
          {review.text}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  review: {
    gap: space.xs,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  author: {flexGrow: 1, maxWidth: '100%'},
});
