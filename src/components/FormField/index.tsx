import {
  useController,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import {TextField, type TextFieldProps} from 'components/TextField';

type FormFieldProps<Values extends FieldValues> = Pick<
  UseControllerProps<Values>,
  'control' | 'name' | 'rules'
> &
  Omit<TextFieldProps, 'value' | 'error' | 'ref'>;

/** A `TextField` bound to one value of a react-hook-form form. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  rules,
  ...props
}: FormFieldProps<Values>) {
  const {field, fieldState} = useController({control, name, rules});
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...props}
    />
  );
}
