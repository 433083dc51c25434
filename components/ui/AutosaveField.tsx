import { useAutosave, type AutosaveOptions } from '@/hooks/useAutosave';

import { Field, type FieldProps } from './Field';

type Props = AutosaveOptions & Omit<FieldProps, 'value' | 'onChangeText' | 'error'>;

export function AutosaveField({ value, rule, onSave, ...props }: Props) {
  const { input, error } = useAutosave({ value, rule, onSave, numeric: props.numeric });
  return <Field {...props} {...input} error={error} />;
}
