import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocale} from '../../i18n/useLocale';
import {Icon} from '../Icon';
import {Row} from '../Row';
import {Sheet} from '../Sheet';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {boxStyles, FieldFrame} from './FieldFrame';

/** One of many `options` (`{value, title, subtitle?, detail?}`), picked in a sheet. */
export function SelectField({
  label,
  options,
  value,
  onChange,
  disabled,
  ...frame
}) {
  const {t} = useLocale();
  const [open, setOpen] = useState(false);
  const chosen = options.find(option => option.value === value);
  const shown = chosen?.title ?? t('common.choose');
  return (
    <FieldFrame label={label} {...frame}>
      <Touchable
        label={`${label}: ${shown}`}
        disabled={disabled}
        onPress={() => setOpen(true)}
        style={[boxStyles.box, frame.error && boxStyles.refused]}>
        <Text
          variant="large"
          color={chosen ? 'ink' : 'hint'}
          style={styles.value}>
          {shown}
        </Text>
        <Icon name="chevron-down" color="muted" />
      </Touchable>
      <Sheet visible={open} title={label} onClose={() => setOpen(false)}>
        <View role="radiogroup" aria-label={label}>
          {options.map(({value: each, ...words}) => (
            <Row
              key={each}
              role="radio"
              checked={each === value}
              onPress={() => {
                setOpen(false);
                onChange(each);
              }}
              {...words}
            />
          ))}
        </View>
      </Sheet>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({value: {flex: 1}});
