import type { ReactElement } from 'react';
import { type Control, Controller, type FieldPath, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Input extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'errorMessage' | 'ref'
> {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
}

/** A `TextField` bound to a string field of a react-hook-form form. */
export function FormTextField<Input extends FieldValues, Output = Input>({
  control,
  name,
  ...textFieldProps
}: FormTextFieldProps<Input, Output>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value ?? ''}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          errorMessage={fieldState.error?.message}
          {...textFieldProps}
        />
      )}
    />
  );
}
