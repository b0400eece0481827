import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useLocale} from '../i18n/useLocale';
import {colors, space} from '../theme';
import {EmptyState} from './EmptyState';
import {RowsSkeleton} from './skeletons/Skeleton';

export function Spinner({style}) {
  const {t} = useLocale();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.teal}
      style={style}
    />
  );
}

/** Draws a read: its data when there is any, saved or fresh; else its failure; else a skeleton. */
export function Loaded({read, skeleton = <RowsSkeleton />, children}) {
  const {t, errorText} = useLocale();
  if (read.data !== undefined) {
    return children(read.data);
  }
  if (read.error && !read.isFetching) {
    return (
      <EmptyState
        icon={read.error.status ? 'alert-circle-outline' : 'cloud-off-outline'}
        title={t('common.loadFailed')}
        text={errorText(read.error)}
        actionTitle={t('common.retry')}
        onAction={read.retry}
      />
    );
  }
  return (
    <View style={styles.waiting}>
      {skeleton}
      <Spinner style={styles.spinner} />
    </View>
  );
}

const styles = StyleSheet.create({
  waiting: {flexGrow: 1, flexShrink: 1, overflow: 'hidden'},
  spinner: {position: 'absolute', top: 2 * space.xl, alignSelf: 'center'},
});
