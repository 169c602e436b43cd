import type { ComponentType } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useProblemText } from '../../hooks/useProblemText';
import TextField, { type TextFieldProps } from './TextField';

interface Props<Values extends FieldValues, Parsed> extends TextFieldProps {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  as?: ComponentType<TextFieldProps>;
}

/** A text field bound to a form, with its schema's problem in the reader's words. */
const FormField = <Values extends FieldValues, Parsed>({
  control,
  name,
  as: Field = TextField,
  error,
  ...props
}: Props<Values, Parsed>) => {
  const { field, fieldState } = useController({ control, name });
  const problemText = useProblemText();
  return (
    <Field
      {...props}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={problemText(fieldState.error?.message, field.value) ?? error}
    />
  );
};

export default FormField;
