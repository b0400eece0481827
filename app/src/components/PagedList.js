import {FlatList, Keyboard, StyleSheet} from 'react-native';
import {useLocale} from '../i18n/useLocale';
import {space} from '../theme';
import {LinkButton} from './Button';
import {Loaded, Spinner} from './Loaded';
import {useBottomInset} from './Screen';

/** The foot of a paged read: a spinner while a page comes, else the way to ask for one. */
export function MorePages({read}) {
  const {t} = useLocale();
  if (read.isLoadingMore) {
    return <Spinner style={styles.more} />;
  }
  return read.hasMore ? (
    <LinkButton
      title={t('common.showMore')}
      onPress={read.loadMore}
      style={styles.more}
    />
  ) : null;
}

/** A screen that is one list from `usePagedRead`, with its loading, failed and empty states. */
export function PagedList({
  read,
  header,
  empty,
  renderItem,
  gap = space.md,
  ...props
}) {
  const inset = useBottomInset();
  return (
    <FlatList
      data={read.data}
      keyExtractor={item => item.id}
      renderItem={({item}) => renderItem(item)}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={{marginBottom: space.md - gap}}
      ListEmptyComponent={<Loaded read={read}>{() => empty}</Loaded>}
      ListFooterComponent={<MorePages read={read} />}
      onEndReached={read.error ? undefined : read.loadMore}
      onRefresh={read.retry}
      refreshing={false}
      keyboardShouldPersistTaps="handled"
      // The list does not shrink for the keyboard, which would hide its last rows.
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={[
        styles.content,
        {gap, paddingBottom: space.gutter + inset},
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, padding: space.gutter},
  more: {alignSelf: 'center', minHeight: 44},
});
