import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { parseNumber } from '@/domain/parseNumber';
import { describeProblem } from '@/i18n/describeProblem';
import { editableNumber } from '@/i18n/format';
import { separators } from '@/i18n/locale';

import { Field, type FieldProps } from './Field';

interface Props<Typed extends FieldValues, Stored> extends Omit<
  FieldProps,
  'value' | 'onChangeText' | 'error'
> {
  control: Control<Typed, unknown, Stored>;
  name: FieldPathByValue<Typed, string>;
}

/** A text or number field of a `useRuledForm`. */
export function FormField<Typed extends FieldValues, Stored>({
  control,
  name,
  ...props
}: Props<Typed, Stored>) {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });

  function showWhatWasUnderstood() {
    // Rewriting an untouched "82.50" as "82.5" would count as a change.
    const number = props.numeric && fieldState.isDirty ? parseNumber(field.value, separators.decimal) : null;
    if (number !== null) field.onChange(editableNumber(number));
  }

  return (
    <Field
      {...props}
      // A refused form focuses its first invalid field, which brings the error into view.
      ref={ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={showWhatWasUnderstood}
      error={describeProblem(fieldState.error?.message)}
    />
  );
}
