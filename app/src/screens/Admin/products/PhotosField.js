import {LIMITS} from '@fragrance-shop/rules';
import {StyleSheet, View} from 'react-native';
import {Button, IconButton} from '../../../components/Button';
import {FieldFrame} from '../../../components/form/FieldFrame';
import {Photo} from '../../../components/Photo';
import {Text} from '../../../components/Text';
import {useLocale} from '../../../i18n/useLocale';
import {colors, radii, space} from '../../../theme';

function UploadProgress({progress}) {
  const {t} = useLocale();
  const percent = Math.round(progress * 100);
  const label = t('admin.photos.sending', {percent});
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      aria-valuemin={0}
      aria-valuemax={100}>
      <Text color="secondary">{label}</Text>
      <View style={styles.track}>
        <View style={[styles.sent, {width: `${percent}%`}]} />
      </View>
    </View>
  );
}

export function PhotosField({value: keys, onChange, error, upload}) {
  const {t, errorText} = useLocale();
  const swap = (a, b) =>
    onChange(
      keys.map((key, index) => ({[a]: keys[b], [b]: keys[a]})[index] ?? key),
    );
  return (
    <FieldFrame
      error={upload.error ? errorText(upload.error) : error}
      hint={t('admin.photos.hint')}>
      {keys.map((key, index) => {
        const words = name => t(`admin.photos.${name}`, {position: index + 1});
        return (
          <View key={key} style={styles.row}>
            <Photo photoKey={key} style={styles.photo} />
            <Text style={styles.name}>
              {words(index === 0 ? 'cover' : 'photo')}
            </Text>
            <IconButton
              icon="arrow-up"
              label={words('earlier')}
              disabled={index === 0}
              onPress={() => swap(index, index - 1)}
            />
            <IconButton
              icon="arrow-down"
              label={words('later')}
              disabled={index === keys.length - 1}
              onPress={() => swap(index, index + 1)}
            />
            <IconButton
              icon="trash-can-outline"
              label={words('remove')}
              onPress={() => onChange(keys.filter(each => each !== key))}
            />
          </View>
        );
      })}
      {upload.progress === null ? (
        <Button
          kind="outline"
          icon="image-plus-outline"
          title={t('admin.photos.add')}
          disabled={keys.length >= LIMITS.productPhotos}
          onPress={upload.add}
        />
      ) : (
        <UploadProgress progress={upload.progress} />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  photo: {width: 64, height: 64, borderRadius: radii.control},
  name: {flex: 1, marginStart: space.md},
  track: {
    height: 6,
    marginVertical: space.sm,
    borderRadius: radii.round,
    backgroundColor: colors.tealTrack,
  },
  sent: {height: 6, borderRadius: radii.round, backgroundColor: colors.teal},
});
