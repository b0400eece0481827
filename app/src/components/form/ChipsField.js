import {Chip, ChipRow} from '../Chip';
import {FieldFrame} from './FieldFrame';

export const toggled = (values, value) =>
  values.includes(value)
    ? values.filter(each => each !== value)
    : [...values, value];

/** A few `options` (`{value, title}`) as chips: one of them or, when `value` is an array, any. */
export function ChipsField({label, options, value, onChange, ...frame}) {
  const many = Array.isArray(value);
  return (
    <FieldFrame label={label} {...frame}>
      <ChipRow role={many ? 'group' : 'radiogroup'} aria-label={label}>
        {options.map(({value: each, ...words}) => (
          <Chip
            key={each}
            role={many ? 'checkbox' : 'radio'}
            selected={many ? value.includes(each) : each === value}
            onPress={() => onChange(many ? toggled(value, each) : each)}
            {...words}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}
