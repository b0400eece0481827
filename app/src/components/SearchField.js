import {StyleSheet} from 'react-native';
import {useLocale} from '../i18n/useLocale';
import {space} from '../theme';
import {IconButton} from './Button';
import {TextField} from './form/TextField';

export function SearchField({value, onChangeText, ...props}) {
  const {t} = useLocale();
  return (
    <TextField
      hideLabel
      label={t('catalogue.search')}
      placeholder={t('catalogue.searchHint')}
      icon="magnify"
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      value={value}
      onChangeText={onChangeText}
      trailing={
        value ? (
          <IconButton
            icon="close-circle"
            size={20}
            color="muted"
            label={t('catalogue.clearSearch')}
            onPress={() => onChangeText('')}
            style={styles.clear}
          />
        ) : null
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({clear: {marginEnd: -space.md}});
